import { useState } from 'react';
import AdminScreen from '../../components/admin/AdminScreen.js';
import FlaggedWordForm from '../../components/admin/FlaggedWordForm.js';
import IconButton from '../../components/ui/IconButton.js';
import ListRow from '../../components/ui/ListRow.js';
import ListSkeleton from '../../components/ui/ListSkeleton.js';
import PagedList from '../../components/ui/PagedList.js';
import { useLocale } from '../../hooks/useLocale.js';
import ConfirmationSheet from '../../modals/ConfirmationSheet.js';
import { useFlaggedWordDeletion, useFlaggedWords } from '../../services/adminService.js';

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
  return (
    <AdminScreen title={t('admin.words.title')} background="surface">
      <FlaggedWordForm />
      <WordList />
    </AdminScreen>
  );
}
