import { summarizeIssue } from '@majung/common/schemas/issues.js';
import { useRef } from 'react';
import { get, set, useForm } from 'react-hook-form';
import { useDevice } from '../contexts/AppContext.js';
import { describeError, describeIssue } from '../utils/errorMessages.js';
import { showErrorToast } from '../utils/toasts.js';

function validateValues(schema, values) {
  const result = schema.safeParse(values, { reportInput: true });
  if (result.success) return { values: result.data, errors: {} };
  const errors = {};
  for (const { field, ...issue } of result.error.issues.map(summarizeIssue)) {
    if (!get(errors, field))
      set(errors, field, { type: issue.reason, message: describeIssue(issue) });
  }
  return { values: {}, errors };
}

/**
 * react-hook-form's `useForm` with the zod `schema` that the server also uses. `submitForm` calls
 * `onSubmit(values, form)`, once at a time. When that rejects, the message appears beside the field
 * that the server names, else beside `errorField`, else in a toast.
 */
export function useSchemaForm({ schema, onSubmit, errorField, ...formOptions }) {
  const { haptics } = useDevice();
  const isSubmittingRef = useRef(false);
  const form = useForm({ ...formOptions, resolver: (values) => validateValues(schema, values) });

  async function submitValues(values) {
    try {
      await onSubmit(values, form);
    } catch (error) {
      haptics.playError();
      const field = error.details?.issues?.[0]?.field || errorField;
      if (field && form.getValues(field) !== undefined) {
        form.setError(field, { message: describeError(error) }, { shouldFocus: true });
      } else {
        showErrorToast(error);
      }
    }
  }

  async function submitForm() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit(submitValues, () => haptics.playError())();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  const { isDirty, isSubmitting } = form.formState;
  return {
    ...form,
    submitForm,
    isDirty,
    isSubmitting,
    isSubmitInProgress: () => isSubmittingRef.current,
  };
}
