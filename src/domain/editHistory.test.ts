import {createHistory, pushState, redoStep, undoStep} from './editHistory';

const history = pushState(pushState(createHistory('a'), 'b'), 'c');

it('restores the previous state on undo', () => {
  expect(undoStep(history).current).toBe('b');
});

it('reverses undo steps in order on redo', () => {
  expect(redoStep(undoStep(undoStep(history))).current).toBe('b');
});

it('clears the redo stack on a new edit', () => {
  expect(pushState(undoStep(history), 'd').redoStack).toEqual([]);
});

it('adds no step for an identical state', () => {
  expect(pushState(history, 'c').undoStack).toEqual(['a', 'b']);
});

it('ignores undo when the undo stack is empty', () => {
  expect(undoStep(createHistory('a')).current).toBe('a');
});
