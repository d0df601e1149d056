import { useRequestAccess } from '@/contexts/EntitlementContext';

/** `paid` actions add, change or export work. `free` ones always run: settings, deleting, backup and restore. */
export type ActionAccess = 'paid' | 'free';

/** The user closed the paywall without unlocking. `useAction` ends the action with no message. */
export class AccessDeniedError extends Error {
  constructor() {
    super('A paid action needs the trial or the unlock');
    this.name = 'AccessDeniedError';
  }
}

/** The one guard of paid work. It waits while the paywall is open, and throws `AccessDeniedError` if still locked. */
export function useAccessGuard(access: ActionAccess): () => Promise<void> {
  const requestAccess = useRequestAccess();
  return async () => {
    if (access === 'paid' && !(await requestAccess())) throw new AccessDeniedError();
  };
}
