import { getAppLinkUrl } from '@majung/common/rules/appLinks.js';
import { Platform, StyleSheet } from 'react-native';
import { useExternalActions } from '../../hooks/useExternalActions.js';
import { useLocale } from '../../hooks/useLocale.js';
import { spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import Flag from '../ui/Flag.js';
import Icon from '../ui/Icon.js';
import IllustrationTile from '../ui/IllustrationTile.js';
import Touchable from '../ui/Touchable.js';

const ICON_BY_TARGET = {
  ios: 'logo-apple-appstore',
  android: 'logo-google-playstore',
  website: 'open-outline',
};

const DEFAULT_TILE = { name: 'mobile-phone', gradient: 'lavender' };
const TILE_BY_CATEGORY = {
  rides: { name: 'taxi', gradient: 'mint' },
  delivery: { name: 'motor-scooter', gradient: 'peach' },
  maps: { name: 'world-map', gradient: 'mint' },
  translation: { name: 'globe-showing-asia-australia', gradient: 'lavender' },
  messenger: { name: 'speech-balloon', gradient: 'sky' },
  stays: { name: 'hotel', gradient: 'sand' },
  tickets: { name: 'luggage', gradient: 'peach' },
  safety: { name: 'shield', gradient: 'sky' },
};

/** Opens the `link` in this platform's store, else its website. For use in a RowGroup. */
export default function AppLinkRow({ link }) {
  const { t, language } = useLocale();
  const { openUrl } = useExternalActions();
  const url = getAppLinkUrl(link, Platform.OS);
  const target = url === link.webUrl ? 'website' : Platform.OS;

  return (
    <Touchable role="link" onPress={() => openUrl(url)} style={styles.row}>
      {link.kind === 'immigration' ? (
        <Flag countryCode={link.countryCode} size={48} />
      ) : (
        <IllustrationTile {...(TILE_BY_CATEGORY[link.category] ?? DEFAULT_TILE)} />
      )}
      <Column gap="xxs" flex={1}>
        <AppText variant="bodyStrong">{link.name[language]}</AppText>
        {link.description && (
          <AppText variant="caption" color="textSecondary">
            {link.description[language]}
          </AppText>
        )}
        <AppText variant="label" color="primaryText">
          {t(`appLinks.targets.${target}`)}
          {link.verification.status !== 'sourced' && (
            <AppText variant="label" color="warning">{` · ${t('appLinks.unconfirmed')}`}</AppText>
          )}
        </AppText>
      </Column>
      <Icon name={ICON_BY_TARGET[target]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
