import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { spacing } from '../../theme/index.js';
import { joinLabels } from '../../utils/joinLabels.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Column from '../ui/Column.js';
import Illustration from '../ui/Illustration.js';
import Notice from '../ui/Notice.js';
import Row from '../ui/Row.js';

/** The headline of an order or a reservation. `record`'s reason for ending early replaces `hint`. */
export default function StatusCard({ record, title, hint, illustration, children }) {
  const { t } = useLocale();
  const { businessName, mode, statusReason, statusNote } = record;
  return (
    <Card gap="lg" style={styles.card}>
      <Row gap="md">
        <Column gap="xxs" flex={1} aria-live="polite">
          <AppText variant="captionStrong" color="primaryText">
            {joinLabels([mode && t(`storeServices.${mode}`), businessName])}
          </AppText>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">
            {statusReason ? t(`refusalReasons.${statusReason}`) : hint}
          </AppText>
        </Column>
        <Illustration name={illustration} size={68} />
      </Row>
      {Boolean(statusNote) && (
        <Notice tone="neutral" icon="chatbox-ellipses-outline" message={statusNote} />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.lg } });
