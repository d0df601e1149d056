import type { OutgoingFile } from '@/lib/services';
import { createDevState } from '../devState';

export type OutboxContent = {
  kind: 'mail' | 'share' | 'print' | 'link';
  recipient?: string;
  subject?: string;
  body?: string;
  attachments: OutgoingFile[];
};
export type OutboxEntry = OutboxContent & { close: (isConfirmed: boolean) => void };

export const outboxState = createDevState<OutboxEntry | null>(null);

/** Stands for a system sheet: resolves to whether the user confirmed it. */
export function showInOutbox(content: OutboxContent): Promise<boolean> {
  outboxState.get()?.close(false);
  return new Promise((resolve) => {
    const close = (isConfirmed: boolean): void => {
      outboxState.set(null);
      resolve(isConfirmed);
    };
    outboxState.set({ ...content, close });
  });
}
