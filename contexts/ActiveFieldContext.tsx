import { createContext, type ReactElement, type ReactNode, useId, useState } from 'react';
import { useRequiredContext } from './useRequiredContext';

const ActiveFieldContext = createContext<[string, (fieldId: string) => void] | null>(null);

export function ActiveFieldProvider({ children }: { children: ReactNode }): ReactElement {
  const state = useState('');
  return <ActiveFieldContext value={state}>{children}</ActiveFieldContext>;
}

/** The active field is the one that had the focus last. Unlike focus, this outlasts a tap on the field's key row. */
export function useActiveField(): { isActive: boolean; activate: () => void } {
  const fieldId = useId();
  const [activeFieldId, setActiveFieldId] = useRequiredContext(ActiveFieldContext, 'ActiveFieldContext');
  return { isActive: activeFieldId === fieldId, activate: () => setActiveFieldId(fieldId) };
}
