const MAX_UNDO_STEP_COUNT = 500;

export interface EditHistory<State> {
  undoStack: State[];
  current: State;
  redoStack: State[];
}

export function createHistory<State>(current: State): EditHistory<State> {
  return {undoStack: [], current, redoStack: []};
}

/** Makes `state` current as one undo step. An identical `state` adds no step. */
export function pushState<State>(history: EditHistory<State>, state: State): EditHistory<State> {
  if (state === history.current) {
    return history;
  }
  return {
    undoStack: [...history.undoStack, history.current].slice(-MAX_UNDO_STEP_COUNT),
    current: state,
    redoStack: [],
  };
}

export function undoStep<State>(history: EditHistory<State>): EditHistory<State> {
  const {undoStack, current, redoStack} = history;
  if (undoStack.length === 0) {
    return history;
  }
  return {
    undoStack: undoStack.slice(0, -1),
    current: undoStack[undoStack.length - 1],
    redoStack: [current, ...redoStack],
  };
}

export function redoStep<State>(history: EditHistory<State>): EditHistory<State> {
  const {undoStack, current, redoStack} = history;
  if (redoStack.length === 0) {
    return history;
  }
  return {undoStack: [...undoStack, current], current: redoStack[0], redoStack: redoStack.slice(1)};
}
