import { StyleSheet } from 'react-native';
import { useExternalActions } from '../../hooks/useExternalActions.js';
import { useLocale } from '../../hooks/useLocale.js';
import { spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Column from '../ui/Column.js';
import IllustrationTile from '../ui/IllustrationTile.js';
import Notice from '../ui/Notice.js';
import Row from '../ui/Row.js';
import RowGroup from '../ui/RowGroup.js';
import FactNote from './FactNote.js';
import VerificationTag from './VerificationTag.js';

const MAX_INLINE_NUMBER_LENGTH = 5;
const TILE_BY_KIND = {
  police: { name: 'police-car', gradient: 'sky' },
  ambulance: { name: 'ambulance', gradient: 'mint' },
  fire: { name: 'fire-engine', gradient: 'peach' },
  touristHelp: { name: 'luggage', gradient: 'lavender' },
  other: { name: 'telephone-receiver', gradient: 'sand' },
};

function EmergencyContact({ contact, previousContact, buttonVariant }) {
  const { t, language } = useLocale();
  const { dialNumber } = useExternalActions();
  const name = contact.service[language];
  const numbers = [contact.number, contact.alternateNumber].filter(Boolean);
  const isInline = numbers.length === 1 && contact.number.length <= MAX_INLINE_NUMBER_LENGTH;
  const isNoteRepeated = contact.note?.[language] === previousContact?.note?.[language];
  const dialButtons = numbers.map((number, index) => (
    <Button
      key={index}
      isSmall
      variant={number === contact.number ? buttonVariant : 'dangerTint'}
      icon="call"
      label={number}
      aria-label={t('emergency.call', { name, number })}
      onPress={() => dialNumber(number)}
      style={isInline ? styles.inlineButton : styles.wideButton}
    />
  ));

  return (
    <Column style={styles.contact}>
      <Row gap="md">
        <IllustrationTile {...TILE_BY_KIND[contact.kind]} size={40} />
        <Row wraps gap="xs" flex={1}>
          <AppText variant="subheading" style={styles.name}>
            {name}
          </AppText>
          <VerificationTag verification={contact.verification} />
        </Row>
        {isInline && dialButtons}
      </Row>
      {!isInline && <Row wraps>{dialButtons}</Row>}
      {!isNoteRepeated && <FactNote note={contact.note} />}
    </Column>
  );
}

export default function EmergencyContactList({ contacts, buttonVariant = 'secondary' }) {
  const { t } = useLocale();
  if (contacts.length === 0) return <Notice message={t('emergency.noNumbers')} />;
  return (
    <RowGroup>
      {contacts.map((contact, index) => (
        <EmergencyContact
          key={index}
          contact={contact}
          previousContact={contacts[index - 1]}
          buttonVariant={buttonVariant}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  contact: { paddingVertical: spacing.md },
  name: { flexShrink: 1 },
  inlineButton: { minWidth: '32%' },
  wideButton: { flexGrow: 1 },
});
