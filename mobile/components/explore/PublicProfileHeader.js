import { getCountryName } from '@majung/common/rules/countryNames.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useChatLauncher } from '../../hooks/useChatLauncher.js';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Avatar from '../ui/Avatar.js';
import Button from '../ui/Button.js';
import Column from '../ui/Column.js';
import Flag from '../ui/Flag.js';
import Row from '../ui/Row.js';
import Statistic from '../ui/Statistic.js';

export default function PublicProfileHeader({ profile, isOwn }) {
  const { t, language, formatInstant } = useLocale();
  const navigation = useNavigation();
  const { openChat, isOpening } = useChatLauncher();
  const buttonProps = isOwn
    ? {
        variant: 'secondary',
        label: t('account.editProfile'),
        onPress: () => navigation.navigate('ProfileForm'),
      }
    : {
        icon: 'chatbubble-outline',
        label: t('profile.message'),
        isLoading: isOpening,
        onPress: () => openChat({ userId: profile.id }),
      };

  return (
    <Column gap="md" style={styles.header}>
      <Row gap="none">
        <Avatar user={profile} size={64} />
        <Statistic count={profile.postCount} label={t('profile.posts')} />
        <Statistic count={profile.listingCount} label={t('profile.listings')} />
        <Statistic count={profile.likeCount} label={t('profile.likes')} />
      </Row>
      <Row gap="md">
        <Column gap="xxs" flex={1}>
          <AppText variant="heading" numberOfLines={2}>
            {profile.displayName}
          </AppText>
          <Row gap="xs">
            <Flag countryCode={profile.homeCountry} size={16} />
            <AppText variant="caption" color="textSecondary" style={styles.summary}>
              {t('profile.summary', {
                country: getCountryName(profile.homeCountry, language),
                month: formatInstant(profile.createdAt, 'monthYear'),
              })}
            </AppText>
          </Row>
        </Column>
        <Button isSmall {...buttonProps} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.lg, paddingBottom: spacing.sm, backgroundColor: colors.surface },
  summary: { flex: 1 },
});
