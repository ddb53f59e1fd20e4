import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import ReportSheet from '../../modals/ReportSheet.js';
import Chip from '../ui/Chip.js';
import Row from '../ui/Row.js';
import SectionHeader from '../ui/SectionHeader.js';
import ExampleCard from './ExampleCard.js';
import SpeakerChip from './SpeakerChip.js';

/** What follows a translation: its speaker, the way to report it, `children` and its examples. */
export default function PhraseNotes({ phrase, children }) {
  const { t } = useLocale();
  const reportSheet = useDisclosure();
  const followsSpeaker =
    phrase.targetLang === 'th' &&
    phrase.translationSource === 'phrasebook' &&
    phrase.kind !== 'word';
  return (
    <>
      <Row wraps>
        {followsSpeaker && <SpeakerChip />}
        <Chip icon="flag-outline" label={t('phrase.report')} onPress={reportSheet.open} />
      </Row>
      {children}
      {phrase.examples.length > 0 && <SectionHeader title={t('phrase.examples')} />}
      {phrase.examples.map((example, index) => (
        <ExampleCard key={index} example={example} />
      ))}
      {reportSheet.isOpen && (
        <ReportSheet targetType="phrase" targetId={phrase.id} onClose={reportSheet.close} />
      )}
    </>
  );
}
