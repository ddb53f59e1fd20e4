import { suggestPhrases } from '@majung/common/rules/language/phraseLookup.js';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useIsOnline } from '../../hooks/useConnection.js';
import { useLocale } from '../../hooks/useLocale.js';
import { isRefusal } from '../../services/apiClient.js';
import { useLanguageSettings } from '../../state/languageSettingsStore.js';
import { describeError } from '../../utils/errorMessages.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Column from '../ui/Column.js';
import Illustration from '../ui/Illustration.js';
import Row from '../ui/Row.js';
import SectionHeader from '../ui/SectionHeader.js';
import PhraseGroup from './PhraseGroup.js';

/** Says why `request` has no translation, and offers the nearest phrases under their own heading. */
export default function TranslationFailure({ request, error, onRetry }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { speaker } = useLanguageSettings();
  const isOffline = !useIsOnline() && error.code === 'NETWORK_FAILED';
  const suggestions = useMemo(() => suggestPhrases({ ...request, speaker }), [request, speaker]);
  // The server gives an unknown sentence the same answer every time.
  const buttonProps =
    error.code === 'TRANSLATION_NOT_FOUND'
      ? {
          icon: 'book-outline',
          label: t('phrasebook.browse'),
          onPress: () => navigation.setParams({ section: 'phrases' }),
        }
      : { icon: 'refresh', label: t('common.retry'), onPress: onRetry };

  return (
    <>
      <Card gap="md">
        <Row gap="md">
          <Illustration name={isRefusal(error) ? 'thinking-face' : 'satellite-antenna'} />
          <Column flex={1}>
            <AppText role="alert">
              {isOffline ? t('translator.offline') : describeError(error)}
            </AppText>
          </Column>
        </Row>
        <Button variant="secondary" isSmall {...buttonProps} />
      </Card>
      {suggestions.length > 0 && (
        <>
          <SectionHeader title={t('translator.suggestions')} />
          <PhraseGroup phrases={suggestions} />
        </>
      )}
    </>
  );
}
