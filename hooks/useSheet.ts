import { useCallback, useState } from 'react';

export type SheetState<Subject> = {
  isOpen: boolean;
  /** What the sheet was last opened for. It outlasts `close`, so the content stays while the sheet slides away. */
  subject: Subject | undefined;
  /** Changes each time the sheet opens, to reset its form. */
  openCount: number;
  open: (subject: Subject) => void;
  close: () => void;
};

export function useSheet<Subject = void>(): SheetState<Subject> {
  const [state, setState] = useState({ isOpen: false, subject: undefined as Subject | undefined, openCount: 0 });
  const open = useCallback(
    (subject: Subject) =>
      setState((previous) =>
        previous.isOpen ? previous : { isOpen: true, subject, openCount: previous.openCount + 1 },
      ),
    [],
  );
  const close = useCallback(() => setState((previous) => ({ ...previous, isOpen: false })), []);
  return { ...state, open, close };
}
