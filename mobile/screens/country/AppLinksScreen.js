import { getCountryName } from '@majung/common/rules/countryNames.js';
import { APP_LINK_KINDS } from '@majung/common/schemas/appLinkSchemas.js';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import AppLinkRow from '../../components/country/AppLinkRow.js';
import CountryScreen from '../../components/country/CountryScreen.js';
import AppText from '../../components/ui/AppText.js';
import Column from '../../components/ui/Column.js';
import EmptyState from '../../components/ui/EmptyState.js';
import Illustration from '../../components/ui/Illustration.js';
import Notice from '../../components/ui/Notice.js';
import RowGroup from '../../components/ui/RowGroup.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import SectionHeader from '../../components/ui/SectionHeader.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useAppLinks, useCountryContentQuery } from '../../services/countryService.js';
import { gradients, radii, spacing } from '../../theme/index.js';

function AppLinkSections({ countryCode }) {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const { refetch } = useCountryContentQuery();
  const links = useAppLinks(countryCode);
  const kinds = APP_LINK_KINDS.filter((kind) => links.some((link) => link.kind === kind));

  if (links.length === 0) {
    return (
      <EmptyState
        illustration="mobile-phone"
        title={t('appLinks.emptyTitle')}
        message={t('appLinks.emptyMessage')}
        action={{ label: t('appLinks.suggest'), onPress: () => navigation.navigate('Feedback') }}
      />
    );
  }
  return (
    <ScreenScrollView onRefresh={refetch}>
      <LinearGradient colors={gradients.lavender} style={styles.introduction}>
        <Column gap="xs" flex={1}>
          <AppText variant="subheading">
            {t('appLinks.introTitle', { country: getCountryName(countryCode, language) })}
          </AppText>
          <AppText variant="caption">{t('appLinks.introMessage')}</AppText>
        </Column>
        <Illustration name="mobile-phone" size={56} />
      </LinearGradient>
      {kinds.map((kind) => (
        <Fragment key={kind}>
          <SectionHeader title={t(`appLinks.kinds.${kind}`)} />
          <RowGroup>
            {links
              .filter((link) => link.kind === kind)
              .map((link) => (
                <AppLinkRow key={link.id} link={link} />
              ))}
          </RowGroup>
        </Fragment>
      ))}
      <Notice tone="neutral" message={t('appLinks.unconfirmedNotice')} />
    </ScreenScrollView>
  );
}

export default function AppLinksScreen() {
  const { t } = useLocale();
  return (
    <CountryScreen title={t('appLinks.title')}>
      {({ code }) => <AppLinkSections countryCode={code} />}
    </CountryScreen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
});
