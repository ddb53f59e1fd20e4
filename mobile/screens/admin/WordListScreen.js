import { flaggedWordSchema } from '@majung/common/schemas/moderationSchemas.js';
import { useState } from 'react';
import AdminScreen from '../../components/admin/AdminScreen.js';
import FormTextField from '../../components/form/FormTextField.js';
import SubmitButton from '../../components/form/SubmitButton.js';
import Button from '../../components/ui/Button.js';
import IconButton from '../../components/ui/IconButton.js';
import ListRow from '../../components/ui/ListRow.js';
import ListSkeleton from '../../components/ui/ListSkeleton.js';
import PagedList from '../../components/ui/PagedList.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import ConfirmationSheet from '../../modals/ConfirmationSheet.js';
import Sheet from '../../modals/Sheet.js';
import {
  useFlaggedWordCreation,
  useFlaggedWordDeletion,
  useFlaggedWords,
} from '../../services/adminService.js';
import { showToast } from '../../utils/toasts.js';

function WordCreationSheet({ onClose }) {
  const { t } = useLocale();
  const wordCreation = useFlaggedWordCreation();
  const form = useSchemaForm({
    schema: flaggedWordSchema,
    defaultValues: { word: '' },
    async onSubmit(values) {
      const { word } = await wordCreation.mutateAsync(values);
      showToast(t('admin.words.added', { word }));
      onClose();
    },
  });

  return (
    <Sheet title={t('admin.words.add')} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="word"
        autoFocus
        label={t('admin.words.label')}
        hint={t('admin.words.hint')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label={t('common.add')} />
    </Sheet>
  );
}

function WordList() {
  const { t, formatInstant } = useLocale();
  const query = useFlaggedWords();
  const wordDeletion = useFlaggedWordDeletion();
  const [selectedEntry, setSelectedEntry] = useState(null);

  const renderEntry = ({ item: entry }) => (
    <ListRow
      icon="pricetag-outline"
      title={entry.word}
      value={formatInstant(entry.createdAt, 'monthDay')}
      trailing={
        <IconButton
          icon="trash-outline"
          size={20}
          color="textSecondary"
          label={t('admin.words.remove', { word: entry.word })}
          onPress={() => setSelectedEntry(entry)}
        />
      }
    />
  );

  return (
    <>
      <PagedList
        query={query}
        layout="rows"
        skeleton={<ListSkeleton thumbnailSize={32} />}
        emptyState={{
          illustration: 'magnifying-glass-tilted-left',
          title: t('admin.words.emptyTitle'),
          message: t('admin.words.emptyMessage'),
        }}
        renderItem={renderEntry}
      />
      {selectedEntry && (
        <ConfirmationSheet
          title={t('admin.words.removeTitle', { word: selectedEntry.word })}
          message={t('admin.words.removeMessage')}
          confirmLabel={t('common.remove')}
          isDestructive
          onConfirm={() => wordDeletion.mutateAsync(selectedEntry.id)}
          onClose={() => setSelectedEntry(null)}
        />
      )}
    </>
  );
}

export default function WordListScreen() {
  const { t } = useLocale();
  const creationSheet = useDisclosure();

  return (
    <AdminScreen
      title={t('admin.words.title')}
      background="surface"
      footer={<Button icon="add" label={t('admin.words.add')} onPress={creationSheet.open} />}
    >
      <WordList />
      {creationSheet.isOpen && <WordCreationSheet onClose={creationSheet.close} />}
    </AdminScreen>
  );
}
