import { StyleSheet } from 'react-native';
import AppText from '../components/ui/AppText.js';
import Button from '../components/ui/Button.js';
import Column from '../components/ui/Column.js';
import Row from '../components/ui/Row.js';
import { useLocale } from '../hooks/useLocale.js';
import { colors, radii, spacing } from '../theme/index.js';
import Sheet from './Sheet.js';

function DetailRow({ label, value }) {
  return (
    <Row gap="md">
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="subheading" align="right" style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

/** Explains a declaration field. `onCopy` is absent while the field has no valid answer. */
export default function FieldHelpSheet({ field, onCopy, onClose }) {
  const { t, language } = useLocale();
  const details = [
    { label: t('declaration.portalLabel'), value: field.portalLabel },
    { label: t('declaration.example'), value: field.example },
  ].filter(({ value }) => value);

  function handleCopy() {
    onClose();
    onCopy();
  }

  return (
    <Sheet title={field.label[language]} onClose={onClose}>
      <AppText>{field.help[language]}</AppText>
      {details.length > 0 && (
        <Column style={styles.details}>
          {details.map((detail) => (
            <DetailRow key={detail.label} {...detail} />
          ))}
        </Column>
      )}
      {Boolean(field.portalLabel) && !field.isWordingSourced && (
        <AppText variant="caption" color="warning">
          {t('declaration.unconfirmedWording')}
        </AppText>
      )}
      {onCopy ? (
        <Button icon="copy-outline" label={t('declaration.copyAnswer')} onPress={handleCopy} />
      ) : (
        <Button variant="secondary" label={t('common.close')} onPress={onClose} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  details: {
    padding: spacing.card,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.background,
  },
  value: { flex: 1 },
});
