import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/services/api/errors';
import { getErrorMessage } from '@/translation/getErrorMessage';
import { useSubmit, type Submission, type SubmitContext } from './useSubmit';

/**
 * `useSubmit` for a form: validates first, and shows a server error beside the field that it names.
 * `errorMessage` holds every other error.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  action: (context: SubmitContext, values: Values) => Promise<unknown>,
): Pick<Submission<void>, 'submit' | 'isSubmitting' | 'errorMessage'> {
  const { t } = useTranslation();

  function findFieldName(error: unknown): Path<Values> | undefined {
    const fieldName = error instanceof ApiError ? error.details?.field : undefined;
    return fieldName && fieldName in form.getValues() ? (fieldName as Path<Values>) : undefined;
  }

  const { submit, isSubmitting, error, errorMessage } = useSubmit(action, {
    onError(caughtError) {
      const fieldName = findFieldName(caughtError);
      if (fieldName)
        form.setError(fieldName, { message: getErrorMessage(t, caughtError) }, { shouldFocus: true });
    },
  });

  return {
    submit: () => form.handleSubmit(submit)(),
    isSubmitting,
    errorMessage: findFieldName(error) ? undefined : errorMessage,
  };
}
