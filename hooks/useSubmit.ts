import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { type Action, type ActionAccess, useAction } from './useAction';

/** Validates a form and runs `work` as an action. After a failure the form keeps its input. */
export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  access: ActionAccess,
  work: (values: Values) => Promise<unknown>,
): Action<[]> {
  return useAction(access, () => form.handleSubmit(work)());
}
