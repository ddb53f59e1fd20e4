import { formatPhoneNumber } from '@majung/common/rules/phoneNumbers.js';
import { businessUpdateSchema } from '@majung/common/schemas/businessSchemas.js';
import Big from 'big.js';
import { useState } from 'react';
import { BUSINESS_FORM_PARTS } from '../../components/business/form/formParts.js';
import ManagedBusinessGate from '../../components/business/ManagedBusinessGate.js';
import EditorScreen from '../../components/form/EditorScreen.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useAdminBusinessUpdate, useBusinessUpdate } from '../../services/businessService.js';

/** A zero amount is an empty field, whose placeholder says "Free" or "None". */
const formatOptionalAmount = (amount) => (new Big(amount).eq(0) ? '' : new Big(amount).toFixed());

function buildDefaultValues(business, { fieldNames }) {
  const values = {
    ...business,
    photoId: business.photo?.id ?? null,
    phone: business.phone && formatPhoneNumber(business.phone),
    deliveryFee: formatOptionalAmount(business.deliveryFee),
    deliveryMinimum: formatOptionalAmount(business.deliveryMinimum),
  };
  return Object.fromEntries(fieldNames.map((name) => [name, values[name]]));
}

function BusinessForm({ business, part, title, onSave }) {
  const [isUploading, setIsUploading] = useState(false);
  const defaultValues = buildDefaultValues(business, part);

  // Only its uploader may attach a photo, so an admin's edit must not resend the owner's.
  const handleSave = ({ photoId, ...fields }) =>
    onSave(photoId === defaultValues.photoId ? fields : { ...fields, photoId });

  return (
    <EditorScreen
      title={title}
      schema={businessUpdateSchema}
      defaultValues={defaultValues}
      isBusy={isUploading}
      onSave={handleSave}
    >
      {(control) => <part.Fields control={control} onUploadingChange={setIsUploading} />}
    </EditorScreen>
  );
}

/** Edits `route.params.part` of a store: as its owner, or on the route AdminBusinessForm as an admin. */
export default function BusinessFormScreen({ route }) {
  const { t } = useLocale();
  const { id } = route.params;
  const isForAdmin = route.name === 'AdminBusinessForm';
  const part =
    BUSINESS_FORM_PARTS.find(({ name }) => name === route.params.part) ?? BUSINESS_FORM_PARTS[0];
  const title = t(`businessForm.parts.${part.name}.title`);
  const ownerUpdate = useBusinessUpdate(id);
  const adminUpdate = useAdminBusinessUpdate(id);
  const update = isForAdmin ? adminUpdate : ownerUpdate;

  return (
    <ManagedBusinessGate id={id} title={title} isForAdmin={isForAdmin}>
      {(business) => (
        <BusinessForm
          key={part.name}
          business={business}
          part={part}
          title={title}
          onSave={update.mutateAsync}
        />
      )}
    </ManagedBusinessGate>
  );
}
