import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguageOptions } from '../../hooks/useLanguageOptions.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useRefreshControl } from '../../hooks/useRefreshControl.js';
import { useSavedPhrases } from '../../services/studyService.js';
import { useStudyRecordQuery } from '../../services/studySyncService.js';
import { spacing } from '../../theme/index.js';
import ChipGroup from '../ui/ChipGroup.js';
import Column from '../ui/Column.js';
import EmptyState from '../ui/EmptyState.js';
import QueryState from '../ui/QueryState.js';
import GuestSyncNotice from './GuestSyncNotice.js';
import PhraseGroup from './PhraseGroup.js';
import PhraseGroupSkeleton from './PhraseGroupSkeleton.js';

export default function SavedPhrasesSection() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const phrases = useSavedPhrases();
  const recordQuery = useStudyRecordQuery();
  const refreshControl = useRefreshControl(() => recordQuery.isEnabled && recordQuery.refetch());
  const [chosenLanguage, setChosenLanguage] = useState(null);
  const languages = [...new Set(phrases.map(({ targetLang }) => targetLang))];
  const filterOptions = [{ value: null, label: t('common.all') }, ...useLanguageOptions(languages)];
  const language = languages.includes(chosenLanguage) ? chosenLanguage : null;

  if (phrases.length === 0) {
    const emptyState = (
      <EmptyState
        illustration="bookmark"
        title={t('savedPhrases.emptyTitle')}
        message={t('savedPhrases.emptyMessage')}
        action={{
          label: t('phrasebook.browse'),
          onPress: () => navigation.setParams({ section: 'phrases' }),
        }}
      />
    );
    if (!recordQuery.isEnabled) return emptyState;
    // The account may have phrases that this phone has yet to download.
    return (
      <QueryState
        query={recordQuery}
        errorTitle={t('nearbyPhrases.errorTitle')}
        skeleton={<PhraseGroupSkeleton style={styles.skeleton} />}
      >
        {() => emptyState}
      </QueryState>
    );
  }

  return (
    <FlashList
      data={phrases.filter(({ targetLang }) => !language || targetLang === language)}
      keyExtractor={({ targetLang, id }) => `${targetLang} ${id}`}
      renderItem={({ item }) => <PhraseGroup phrases={[item]} style={styles.card} />}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <GuestSyncNotice />
          <ChipGroup
            isScrollable
            options={filterOptions}
            value={language}
            onChange={setChosenLanguage}
          />
        </Column>
      }
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  skeleton: { margin: spacing.lg },
  header: { marginBottom: spacing.md },
  card: { marginBottom: spacing.sm },
});
