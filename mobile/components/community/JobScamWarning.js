import { CONSULAR_CALL_CENTER } from '@majung/common/content/countries/consularCallCenter.js';
import { StyleSheet } from 'react-native';
import { useExternalActions } from '../../hooks/useExternalActions.js';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, radii, spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Column from '../ui/Column.js';
import Illustration from '../ui/Illustration.js';
import Row from '../ui/Row.js';

/** `signals` is a result of `findJobScamSignals`. */
export default function JobScamWarning({ signals }) {
  const { t } = useLocale();
  const { dialNumber } = useExternalActions();
  const { number } = CONSULAR_CALL_CENTER;

  return (
    <Column gap="md" style={styles.warning}>
      <Row>
        <Illustration name="warning" size={28} />
        <Column flex={1}>
          <AppText variant="subheading" color="danger" role="alert">
            {t('jobScam.title')}
          </AppText>
        </Column>
      </Row>
      <AppText variant="caption">{t('jobScam.introduction')}</AppText>
      <Column gap="md" style={styles.signals}>
        {signals.map((signal) => (
          <Column key={signal} gap="xxs">
            <AppText variant="bodyStrong">{t(`jobScam.signals.${signal}.title`)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`jobScam.signals.${signal}.advice`)}
            </AppText>
          </Column>
        ))}
      </Column>
      <AppText variant="caption">{t('jobScam.help')}</AppText>
      <Button
        isSmall
        variant="danger"
        icon="call"
        label={t('jobScam.call', { number })}
        onPress={() => dialNumber(number)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  warning: { padding: spacing.card, borderRadius: radii.card, backgroundColor: colors.dangerTint },
  signals: { padding: spacing.md, borderRadius: radii.thumbnail, backgroundColor: colors.surface },
});
