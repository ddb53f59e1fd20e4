import { addDays } from '@majung/common/rules/dates.js';
import { getZonedDate } from '@majung/common/rules/timeZones.js';
import { promotionFormSchema } from '@majung/common/schemas/businessSchemas.js';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import ListedRecordGate from '../../components/business/form/ListedRecordGate.js';
import ManagedBusinessGate from '../../components/business/ManagedBusinessGate.js';
import DateTimeField from '../../components/form/DateTimeField.js';
import EditorScreen from '../../components/form/EditorScreen.js';
import FormField from '../../components/form/FormField.js';
import FormTextField from '../../components/form/FormTextField.js';
import ScreenIntroduction from '../../components/ui/ScreenIntroduction.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import {
  usePromotionDeletion,
  usePromotions,
  usePromotionSave,
} from '../../services/businessService.js';

const DEFAULT_DURATION_DAYS = 7;

function PromotionForm({ business, promotion, title }) {
  const { t } = useLocale();
  const [clientId] = useState(randomUUID);
  const today = getZonedDate(useNow(), business.timeZone);
  const save = usePromotionSave({ businessId: business.id, id: promotion?.id });
  const deletion = usePromotionDeletion(promotion?.id);

  return (
    <EditorScreen
      title={title}
      schema={promotionFormSchema}
      defaultValues={
        promotion ?? {
          text: '',
          startDate: today,
          endDate: addDays(today, DEFAULT_DURATION_DAYS - 1),
        }
      }
      deletion={
        promotion && {
          title: t('promotions.deleteTitle'),
          message: t('promotions.deleteMessage'),
          onConfirm: deletion.mutateAsync,
        }
      }
      onSave={(values) => save.mutateAsync({ ...values, clientId })}
    >
      {(control) => (
        <>
          <ScreenIntroduction
            illustration="megaphone"
            headline={t('promotions.headline')}
            description={t('promotions.benefit')}
          />
          <FormTextField
            control={control}
            name="text"
            label={t('promotions.text')}
            placeholder={t('promotions.textPlaceholder')}
            multiline
          />
          <FormField
            component={DateTimeField}
            control={control}
            name="startDate"
            label={t('promotions.startDate')}
            minimumDate={today}
          />
          <FormField
            component={DateTimeField}
            control={control}
            name="endDate"
            label={t('promotions.endDate')}
            hint={t('promotions.endDateHint')}
            minimumDate={today}
          />
        </>
      )}
    </EditorScreen>
  );
}

export default function PromotionFormScreen({ route }) {
  const { t } = useLocale();
  const { id, promotionId } = route.params;
  const query = usePromotions(id);
  const title = t(promotionId ? 'promotions.edit' : 'promotions.add');

  return (
    <ManagedBusinessGate id={id} title={title}>
      {(business) => (
        <ListedRecordGate key={promotionId} query={query} id={promotionId} title={title}>
          {(promotion) => <PromotionForm business={business} promotion={promotion} title={title} />}
        </ListedRecordGate>
      )}
    </ManagedBusinessGate>
  );
}
