import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, radii } from '../../theme/index.js';
import MediaImage from '../media/MediaImage.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Chevron from '../ui/Chevron.js';
import Column from '../ui/Column.js';
import Divider from '../ui/Divider.js';
import Icon from '../ui/Icon.js';
import Illustration from '../ui/Illustration.js';
import Row from '../ui/Row.js';
import ReportCaseTags from './ReportCaseTags.js';

const ILLUSTRATION_BY_TARGET_TYPE = {
  post: 'framed-picture',
  comment: 'speech-balloon',
  listing: 'clipboard',
  message: 'envelope',
  user: 'bust-in-silhouette',
  business: 'convenience-store',
  phrase: 'books',
  ad: 'megaphone',
};

export default function ReportCaseCard({ reportCase, now, onPress }) {
  const { t, formatAge } = useLocale();
  const { targetType, snapshot, author, reasons, reportCount, createdAt, resolvedAt } = reportCase;
  const countColor = resolvedAt ? 'textSecondary' : 'danger';
  const [media] = snapshot.media;
  const reasonsText = reasons.map((reason) => t(`reports.reasons.${reason}`)).join(', ');

  return (
    <Card gap="md" onPress={onPress}>
      <Row>
        <ReportCaseTags reportCase={reportCase} />
        <AppText variant="caption" color="textSecondary">
          {formatAge(resolvedAt ?? createdAt, now)}
        </AppText>
      </Row>
      <Row gap="md">
        {media ? (
          <MediaImage media={media} style={styles.thumbnail} />
        ) : (
          <View style={[styles.thumbnail, styles.illustrationFrame]}>
            <Illustration name={ILLUSTRATION_BY_TARGET_TYPE[targetType]} size={34} />
          </View>
        )}
        <Column gap="xxs" flex={1}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {snapshot.title || snapshot.text || t('admin.reports.noText')}
          </AppText>
          {author && targetType !== 'user' && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {author.displayName}
            </AppText>
          )}
        </Column>
        <Chevron />
      </Row>
      <Divider />
      <Row gap="xs" wraps>
        <Icon name="flag" size={14} color={countColor} />
        <AppText variant="captionStrong" color={countColor}>
          {t('admin.reports.count', { count: reportCount })}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {reasonsText}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 56, borderRadius: radii.thumbnail },
  illustrationFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryTint,
  },
});
