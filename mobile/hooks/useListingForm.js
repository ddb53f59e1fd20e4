import { createListingFormSchema } from '@majung/common/schemas/listingSchemas.js';
import { useMemo } from 'react';
import { describeError } from '../utils/errorMessages.js';
import { useSchemaForm } from './useSchemaForm.js';

const FIELD_BY_ERROR_CODE = {
  MEDIA_UNAVAILABLE: 'photos',
  MEETUP_TIME_PASSED: 'time',
  MEETUP_CAPACITY_TOO_LOW: 'capacity',
};

/** `useSchemaForm` for the section of `defaultValues`. A refusal also marks the field that caused it. */
export function useListingForm({ defaultValues, onSubmit }) {
  const { type } = defaultValues;
  return useSchemaForm({
    schema: useMemo(() => createListingFormSchema(type), [type]),
    defaultValues,
    async onSubmit(listing, form) {
      try {
        await onSubmit(listing);
      } catch (error) {
        const field = FIELD_BY_ERROR_CODE[error.code];
        if (field) form.setError(field, { message: describeError(error) });
        throw error;
      }
    },
  });
}
