import { countDaysBetween } from '@majung/common/rules/dates.js';
import { getZonedDate } from '@majung/common/rules/timeZones.js';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Row from '../ui/Row.js';
import ConversationBubble from './ConversationBubble.js';
import MessageSender from './MessageSender.js';
import MessageStatus from './MessageStatus.js';

function formatDay({ t, formatDate }, date, today) {
  const dayCount = countDaysBetween(date, today);
  if (dayCount === 0) return t('chat.today');
  if (dayCount === 1) return t('age.yesterday');
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isThisYear ? 'weekdayMonthDay' : 'date');
}

function DaySeparator({ instant }) {
  return (
    <AppText variant="caption" color="textSecondary" align="center" style={styles.day}>
      {formatDay(useLocale(), getZonedDate(instant), getZonedDate(useNow()))}
    </AppText>
  );
}

/** Draws one row of `buildConversationRows`. */
export default function ConversationRow({ row, isGroup, onOpenMenu, onOpenPhoto }) {
  const { message, status, startsDay, startsRun } = row;
  const isOwn = status !== null;
  const handleOpenMenu = () => onOpenMenu(row);

  return (
    <View style={startsRun ? styles.runStart : styles.runContinuation}>
      {startsDay && <DaySeparator instant={message.createdAt} />}
      {isGroup && startsRun && !isOwn && !message.isHidden && (
        <MessageSender sender={message.sender} />
      )}
      <Row align="flex-end" style={[isOwn && styles.ownRow, message.isHidden && styles.hiddenRow]}>
        <ConversationBubble
          message={message}
          isOwn={isOwn}
          onOpenMenu={handleOpenMenu}
          onOpenPhoto={onOpenPhoto}
        />
        <MessageStatus row={row} onOpenMenu={handleOpenMenu} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  runStart: { paddingTop: 10 },
  runContinuation: { paddingTop: spacing.xs },
  day: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  ownRow: { flexDirection: 'row-reverse' },
  // A hidden message has no sender, so it belongs to neither side.
  hiddenRow: { justifyContent: 'center' },
});
