import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, radii, spacing } from '../../theme/index.js';
import { getUserName } from '../../utils/chatLabels.js';
import { joinLabels } from '../../utils/joinLabels.js';
import IllustratedAvatar from '../chat/IllustratedAvatar.js';
import AppText from '../ui/AppText.js';
import Avatar from '../ui/Avatar.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';

const AVATAR_SIZE = 38;

/** One user's report, or a match of the word list, whose `note` holds the matched words. */
export default function ReportRow({ report: { reason, reporter, note, createdAt } }) {
  const { t, formatInstant } = useLocale();
  const isAutomatic = reason === 'wordList';
  const reporterName = isAutomatic ? t('admin.reports.automatic') : getUserName(t, reporter);
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      {isAutomatic ? (
        <IllustratedAvatar illustration="magnifying-glass-tilted-left" size={AVATAR_SIZE} />
      ) : (
        <Avatar user={reporter} size={AVATAR_SIZE} />
      )}
      <Column flex={1} gap="xxs" align="flex-start">
        <AppText variant="bodyStrong">{t(`reports.reasons.${reason}`)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {joinLabels([reporterName, formatInstant(createdAt)])}
        </AppText>
        {Boolean(note) && (
          <AppText selectable style={styles.note}>
            {note}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  note: {
    marginTop: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.bubble,
    borderTopLeftRadius: radii.tag,
    backgroundColor: colors.background,
  },
});
