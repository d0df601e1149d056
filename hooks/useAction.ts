import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useToast } from '@/contexts/ToastContext';
import { UserError } from '@/lib/i18n';
import { AccessDeniedError, type ActionAccess, useAccessGuard } from './useAccessGuard';
import { useStableCallback } from './useStableCallback';

export type { ActionAccess };
export type Action<Arguments extends unknown[]> = {
  /** Never rejects; resolves to whether the work succeeded. Its identity is stable. */
  run: (...args: Arguments) => Promise<boolean>;
  isPending: boolean;
};

/**
 * Runs every user action that writes or exports: it ignores a double tap, holds paid work at the paywall while the
 * app is locked, shows a failure and refreshes all queries.
 */
export function useAction<Arguments extends unknown[]>(
  access: ActionAccess,
  work: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const queryClient = useQueryClient();
  const { translate } = useLocale();
  const { showToast } = useToast();
  const checkAccess = useAccessGuard(access);
  const [isPending, setIsPending] = useState(false);
  const runningCalls = useRef(new Set<Arguments>());

  const execute = async (...args: Arguments): Promise<boolean> => {
    const isDoubleTap = [...runningCalls.current].some((running) =>
      running.every((value, index) => value === args[index]),
    );
    if (isDoubleTap) return false;
    runningCalls.current.add(args);
    setIsPending(true);
    try {
      await checkAccess();
      await work(...args);
      return true;
    } catch (error) {
      if (error instanceof AccessDeniedError) return false;
      const isExpected = error instanceof UserError;
      if (!isExpected) console.error(`A ${access} action failed`, error);
      showToast({
        isError: true,
        message: isExpected ? translate(error.messageKey, error.values) : translate('failure.action'),
      });
      return false;
    } finally {
      await queryClient.invalidateQueries();
      runningCalls.current.delete(args);
      setIsPending(runningCalls.current.size > 0);
    }
  };

  return { run: useStableCallback(execute), isPending };
}
