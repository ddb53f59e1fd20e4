import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { gradients, radii, spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Illustration from '../ui/Illustration.js';
import IllustrationTile from '../ui/IllustrationTile.js';
import ListRow from '../ui/ListRow.js';
import Row from '../ui/Row.js';
import RowGroup from '../ui/RowGroup.js';
import ScreenScrollView from '../ui/ScreenScrollView.js';
import Tag from '../ui/Tag.js';

const BENEFITS = [
  { key: 'reach', name: 'round-pushpin', gradient: 'sky' },
  { key: 'orders', name: 'bellhop-bell', gradient: 'sand' },
  { key: 'payment', name: 'money-bag', gradient: 'mint' },
  { key: 'promotion', name: 'megaphone', gradient: 'lavender' },
];

export default function BusinessIntroduction() {
  const { t } = useLocale();
  return (
    <ScreenScrollView>
      <LinearGradient colors={gradients.peach} style={styles.banner}>
        <Row gap="lg" align="flex-end">
          <Illustration name="steaming-bowl" size={52} />
          <Illustration name="convenience-store" size={96} />
          <Illustration name="motor-scooter" size={52} />
        </Row>
        <AppText variant="title" align="center" role="heading">
          {t('business.introduction.headline')}
        </AppText>
        <Tag tone="strong" label={t('business.introduction.free')} />
      </LinearGradient>
      <RowGroup>
        {BENEFITS.map(({ key, ...tileProps }) => (
          <ListRow
            key={key}
            leading={<IllustrationTile {...tileProps} />}
            title={t(`business.introduction.${key}.title`)}
            subtitle={t(`business.introduction.${key}.body`)}
          />
        ))}
      </RowGroup>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sheet,
    borderRadius: radii.card,
  },
});
