import { omitBlankValues } from '@majung/common/rules/omitBlankValues.js';
import { COUNTRY_RESOURCES } from '@majung/common/schemas/countryContentSchemas.js';
import { useState } from 'react';
import { get, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useLocale } from '../../hooks/useLocale.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useRecordSave } from '../../services/countryAdminService.js';
import { showToast } from '../../utils/toasts.js';
import DiscardGuard from '../form/DiscardGuard.js';
import SubmitButton from '../form/SubmitButton.js';
import Notice from '../ui/Notice.js';
import Screen from '../ui/Screen.js';
import ScreenScrollView from '../ui/ScreenScrollView.js';
import PositionMap from './fields/PositionMap.js';
import PartField from './PartField.js';

/** A field without a value starts as null, because the form counts an undefined one as changed. */
function createFormValues(data, { fields, listKey, objectKey, blankItem }, index) {
  const emptyValues = Object.fromEntries(fields.map(({ name }) => [name, null]));
  if (objectKey) return { ...data, [objectKey]: { ...emptyValues, ...data[objectKey] } };
  if (!listKey) return { ...emptyValues, ...data };
  const items = [...data[listKey]];
  items[index] = { ...emptyValues, ...(items[index] ?? blankItem) };
  return { ...data, [listKey]: items };
}

/** An optional object is removed by emptying its first field. */
function normalizeFormValues(values, { fields, objectKey }) {
  const data = omitBlankValues(values);
  if (objectKey && data[objectKey]?.[fields[0].name] === undefined) delete data[objectKey];
  return data;
}

function findFirstMessage(errors) {
  return (
    errors?.message ??
    Object.values(errors ?? {})
      .map(findFirstMessage)
      .find(Boolean)
  );
}

/**
 * The screen that edits one `part` of `record`, or of a list part the item at `itemIndex` (a new one
 * without it). The form holds the whole record, so that rules across parts apply as on the server.
 */
export default function PartForm({
  title,
  collection,
  countryCode,
  record,
  part,
  itemIndex,
  onSaved,
}) {
  const { t, language } = useLocale();
  const recordSave = useRecordSave(collection);
  const [{ data: initialData, version: initialVersion }] = useState(record);
  const { fields, listKey, objectKey } = part;
  const index = listKey && (itemIndex ?? initialData[listKey].length);
  const itemPath = listKey ? `${listKey}.${index}` : objectKey;
  const pathPrefix = itemPath ? `${itemPath}.` : '';

  const form = useSchemaForm({
    schema: z.preprocess(
      (values) => normalizeFormValues(values, part),
      COUNTRY_RESOURCES[collection].schema,
    ),
    defaultValues: createFormValues(initialData, part, index),
    async onSubmit(values) {
      const editedKeys = itemPath ? [listKey ?? objectKey] : fields.map(({ name }) => name);
      const changes = Object.fromEntries(editedKeys.map((key) => [key, values[key]]));
      // Once the admin is told of a conflict, saving again replaces this part of the latest version.
      const isConflictReported = recordSave.error?.code === 'RECORD_VERSION_CONFLICT';
      await recordSave.mutateAsync({
        id: record.id,
        version: isConflictReported ? record.version : initialVersion,
        data: { ...record.data, ...changes },
      });
      showToast(t('countryAdmin.saved'));
      onSaved();
    },
  });
  const { control } = form;
  const { errors } = form.formState;
  const data = useWatch({ control });
  const context = {
    t,
    language,
    data,
    item: itemPath ? get(data, itemPath) : data,
    isNewItem: itemIndex === undefined,
  };

  const isErrorOutsideItem = Boolean(itemPath) && !get(errors, itemPath);
  const footer = (
    <>
      {Object.keys(errors).length > 0 && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={isErrorOutsideItem ? findFirstMessage(errors) : t('countryAdmin.checkFields')}
        />
      )}
      <SubmitButton form={form} label={t('common.save')} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <ScreenScrollView gap="lg">
        {fields.map((definition) => (
          <PartField
            key={definition.name}
            control={control}
            pathPrefix={pathPrefix}
            definition={definition}
            context={context}
          />
        ))}
        {part.hasPosition && (
          <PositionMap control={control} pathPrefix={pathPrefix} countryCode={countryCode} />
        )}
      </ScreenScrollView>
      <DiscardGuard form={form} />
    </Screen>
  );
}
