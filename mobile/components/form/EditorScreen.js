import { useNavigation } from '@react-navigation/native';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import ConfirmationSheet from '../../modals/ConfirmationSheet.js';
import { showToast } from '../../utils/toasts.js';
import HeaderButton from '../ui/HeaderButton.js';
import Screen from '../ui/Screen.js';
import ScreenScrollView from '../ui/ScreenScrollView.js';
import DiscardGuard from './DiscardGuard.js';
import SubmitButton from './SubmitButton.js';

/**
 * A form screen that renders `children(control)` and closes after `onSave(values)`. `deletion`, as
 * `{ title, message, onConfirm }`, adds a delete button to the header.
 */
export default function EditorScreen({
  title,
  schema,
  defaultValues,
  isBusy,
  deletion,
  onSave,
  ScreenComponent = Screen,
  children,
}) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const deletionSheet = useDisclosure();
  const form = useSchemaForm({
    schema,
    defaultValues,
    async onSubmit(values) {
      await onSave(values);
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });

  async function handleDelete() {
    await deletion.onConfirm();
    navigation.goBack();
  }

  return (
    <ScreenComponent
      title={title}
      headerActions={
        deletion && (
          <HeaderButton
            icon="trash-outline"
            label={t('common.delete')}
            onPress={deletionSheet.open}
          />
        )
      }
      footer={<SubmitButton form={form} label={t('common.save')} disabled={isBusy} />}
    >
      <ScreenScrollView gap="lg">{children(form.control)}</ScreenScrollView>
      {deletionSheet.isOpen ? (
        <ConfirmationSheet
          {...deletion}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={handleDelete}
          onClose={deletionSheet.close}
        />
      ) : (
        <DiscardGuard form={form} />
      )}
    </ScreenComponent>
  );
}
