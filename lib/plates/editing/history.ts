/** `mergeKey` identifies the edit in progress, such as typing in one field or one drag. */
export type History<State> = { past: State[]; present: State; future: State[]; mergeKey?: string };

const MAX_UNDO_COUNT = 200;

export function createHistory<State>(present: State): History<State> {
  return { past: [], present, future: [] };
}

/** Consecutive edits with one `mergeKey` form one undo step: each `update` receives the state before the first. */
export function applyEdit<State>(
  history: History<State>,
  update: (state: State) => State,
  mergeKey?: string,
): History<State> {
  const isContinuation = mergeKey !== undefined && mergeKey === history.mergeKey;
  const past = isContinuation ? history.past : [...history.past, history.present].slice(-MAX_UNDO_COUNT);
  const present = update(past.at(-1) as State);
  return present === history.present ? history : { past, present, future: [], mergeKey };
}

export function finishEdit<State>(history: History<State>): History<State> {
  return history.mergeKey === undefined ? history : { ...history, mergeKey: undefined };
}

export function undoEdit<State>(history: History<State>): History<State> {
  const { past, present, future } = history;
  const previous = past.at(-1);
  return previous === undefined
    ? history
    : { past: past.slice(0, -1), present: previous, future: [present, ...future] };
}

export function redoEdit<State>(history: History<State>): History<State> {
  const [next, ...future] = history.future;
  return next === undefined ? history : { past: [...history.past, history.present], present: next, future };
}

/** Reverts the edit in progress if it has `mergeKey`, and leaves nothing to redo. */
export function cancelEdit<State>(history: History<State>, mergeKey: string): History<State> {
  return history.mergeKey === mergeKey ? { ...undoEdit(history), future: [] } : history;
}
