import { useLocale } from '../../../hooks/useLocale.js';
import ChipField from '../../form/ChipField.js';
import FormField from '../../form/FormField.js';
import FormTextField from '../../form/FormTextField.js';

// The BINs of the most used banks in Vietnam. Any other bank's is typed.
const BANK_OPTIONS = [
  { value: '970436', label: 'Vietcombank' },
  { value: '970424', label: 'Shinhan' },
  { value: '970457', label: 'Woori' },
  { value: '970418', label: 'BIDV' },
  { value: '970415', label: 'VietinBank' },
  { value: '970405', label: 'Agribank' },
  { value: '970407', label: 'Techcombank' },
  { value: '970422', label: 'MB' },
  { value: '970416', label: 'ACB' },
  { value: '970432', label: 'VPBank' },
];

const INPUTS_BY_SCHEME = {
  promptPay: [{ name: 'promptPayId', inputMode: 'tel' }],
  vietQr: [
    { name: 'bankBin', inputMode: 'numeric' },
    { name: 'accountNumber', autoCapitalize: 'characters' },
  ],
  laoQr: [{ name: 'payload', multiline: true, autoCapitalize: 'none' }],
};

export function buildEmptyBankQr(scheme) {
  return { scheme, ...Object.fromEntries(INPUTS_BY_SCHEME[scheme].map(({ name }) => [name, ''])) };
}

export default function BankQrFields({ control, scheme }) {
  const { t } = useLocale();
  return (
    <>
      {scheme === 'vietQr' && (
        <FormField
          component={ChipField}
          control={control}
          name="bankQr.bankBin"
          label={t('paymentDetails.bank')}
          options={BANK_OPTIONS}
        />
      )}
      {INPUTS_BY_SCHEME[scheme].map(({ name, ...inputProps }) => (
        <FormTextField
          key={name}
          control={control}
          name={`bankQr.${name}`}
          label={t(`paymentDetails.${name}.label`)}
          hint={t(`paymentDetails.${name}.hint`)}
          autoCorrect={false}
          {...inputProps}
        />
      ))}
    </>
  );
}
