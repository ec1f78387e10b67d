import {useCallback, useState} from 'react';
import {createHistory, pushState, redoStep, undoStep} from '../../domain/editHistory';

export interface UndoControls {
  canUndo: boolean;
  canRedo: boolean;
  undoEdit: () => void;
  redoEdit: () => void;
}

interface EditHistoryControls<State> extends UndoControls {
  state: State;
  editState: (getNextState: (state: State) => State) => void;
  resetHistory: (state: State) => void;
}

/** Holds a state with undo and redo. The returned functions have stable identities. */
export function useEditHistory<State>(initialState: State): EditHistoryControls<State> {
  const [history, setHistory] = useState(() => createHistory(initialState));
  return {
    state: history.current,
    canUndo: history.undoStack.length > 0,
    canRedo: history.redoStack.length > 0,
    editState: useCallback(
      getNextState => setHistory(previous => pushState(previous, getNextState(previous.current))),
      [],
    ),
    undoEdit: useCallback(() => setHistory(undoStep), []),
    redoEdit: useCallback(() => setHistory(redoStep), []),
    resetHistory: useCallback(state => setHistory(createHistory(state)), []),
  };
}
