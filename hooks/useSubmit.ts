import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { type ActionAccess, useAccessGuard } from './useAccessGuard';
import { type Action, useAction } from './useAction';

/**
 * Validates a form and runs `work` as an action. After a failure the form keeps its input.
 * `validateOtherFields` is for input that `form` does not hold, such as a project target.
 */
export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  access: ActionAccess,
  work: (values: Values) => Promise<unknown>,
  validateOtherFields: () => boolean = () => true,
): Action<[]> {
  const checkAccess = useAccessGuard(access);
  // The guard runs after validation, so that nobody pays and then meets a field error.
  return useAction('free', () =>
    form.handleSubmit(async (values) => {
      if (!validateOtherFields()) return;
      await checkAccess();
      await work(values);
    })(),
  );
}
