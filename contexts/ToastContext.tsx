import { createContext, type ReactElement, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRequiredContext } from './useRequiredContext';

export type Toast = { message: string; isError?: boolean; action?: { label: string; onPress: () => void } };
type ToastControls = { showToast: (toast: Toast) => void; hideToast: () => void };

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

const ToastControlsContext = createContext<ToastControls | null>(null);
const VisibleToastContext = createContext<Toast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const controls = useMemo(() => ({ showToast: setToast, hideToast: () => setToast(null) }), []);
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(controls.hideToast, toast.isError || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, controls]);
  return (
    <ToastControlsContext value={controls}>
      <VisibleToastContext value={toast}>{children}</VisibleToastContext>
    </ToastControlsContext>
  );
}

export function useToast(): ToastControls {
  return useRequiredContext(ToastControlsContext, 'ToastControlsContext');
}

export function useVisibleToast(): Toast | null {
  return use(VisibleToastContext);
}
