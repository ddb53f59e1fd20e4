import { getZonedDate } from '@majung/common/rules/timeZones.js';
import { VERIFICATION_STATUSES } from '@majung/common/schemas/verificationSchemas.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { useNow } from '../../../hooks/useNow.js';
import FactCard from '../../country/FactCard.js';
import ChipField from '../../form/ChipField.js';
import DateTimeField from '../../form/DateTimeField.js';
import PlainTextField from './PlainTextField.js';

export default function VerificationField({ label, value, errors, onChange }) {
  const { t } = useLocale();
  const today = getZonedDate(useNow());
  const verification = value ?? { status: 'unconfirmed' };
  const updateVerification = (changes) => onChange({ ...verification, ...changes });

  return (
    <FactCard illustration="magnifying-glass-tilted-left" title={label}>
      <ChipField
        hint={t('countryAdmin.verificationHint')}
        options={VERIFICATION_STATUSES.map((status) => ({
          value: status,
          label: t(`verification.${status}.label`),
        }))}
        value={verification.status}
        onChange={(status) => updateVerification({ status, date: verification.date ?? today })}
      />
      {(verification.status !== 'unconfirmed' || typeof verification.source === 'string') && (
        <>
          <PlainTextField
            label={t('verification.source')}
            autoCapitalize="none"
            value={verification.source}
            errors={errors?.source}
            onChange={(source) => updateVerification({ source })}
          />
          <DateTimeField
            label={t('verification.date')}
            value={verification.date}
            error={errors?.date?.message}
            onChange={(date) => updateVerification({ date })}
          />
        </>
      )}
    </FactCard>
  );
}
