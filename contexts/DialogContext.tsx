import { createContext, type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { useRequiredContext } from './useRequiredContext';

/** Resolves once the dialog has left the screen, with undefined if it was dismissed. */
export type ShowDialog = <Answer>(
  render: (close: (answer?: Answer) => void) => ReactNode,
) => Promise<Answer | undefined>;

type QueuedDialog = {
  render: (close: (answer?: unknown) => void) => ReactNode;
  resolve: (answer: unknown) => void;
};
type DialogHostState = { content: ReactNode; isVisible: boolean; dismiss: () => void; handleHidden: () => void };

const ShowDialogContext = createContext<ShowDialog | null>(null);
const DialogHostContext = createContext<DialogHostState | null>(null);

/** Shows one dialog at a time: on iOS, a modal that opens while another is closing stays invisible. */
export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [queue, setQueue] = useState<QueuedDialog[]>([]);
  const [closing, setClosing] = useState<{ answer: unknown } | null>(null);
  const [current] = queue;

  const showDialog = useCallback(
    (render: QueuedDialog['render']) =>
      new Promise<unknown>((resolve) => setQueue((queued) => [...queued, { render, resolve }])),
    [],
  ) as ShowDialog;
  // The first answer stands, whatever is tapped while the dialog fades.
  const close = (answer?: unknown): void => setClosing((earlier) => earlier ?? { answer });
  const handleHidden = (): void => {
    if (!closing) return;
    current?.resolve(closing.answer);
    setQueue((queued) => queued.filter((dialog) => dialog !== current));
    setClosing(null);
  };

  const host = {
    content: current?.render(close),
    isVisible: !!current && !closing,
    dismiss: () => close(),
    handleHidden,
  };
  return (
    <ShowDialogContext value={showDialog}>
      <DialogHostContext value={host}>{children}</DialogHostContext>
    </ShowDialogContext>
  );
}

export function useShowDialog(): ShowDialog {
  return useRequiredContext(ShowDialogContext, 'ShowDialogContext');
}

export function useDialogHost(): DialogHostState {
  return useRequiredContext(DialogHostContext, 'DialogHostContext');
}
