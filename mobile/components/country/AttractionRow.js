import { ATTRACTION_ICONS } from '@majung/common/content/attractionIcons.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import Icon from '../ui/Icon.js';
import IllustrationTile from '../ui/IllustrationTile.js';
import Touchable from '../ui/Touchable.js';
import FactNote from './FactNote.js';
import VerificationTag from './VerificationTag.js';

const GRADIENT_NAMES = ['peach', 'sky', 'sand', 'lavender', 'mint'];

export default function AttractionRow({
  attraction: { name, description, icon, lat, lng, verification },
}) {
  const { language } = useLocale();
  const navigation = useNavigation();
  const gradient = GRADIENT_NAMES.at(ATTRACTION_ICONS.indexOf(icon) % GRADIENT_NAMES.length);

  function handlePress() {
    navigation.navigate('PlaceMap', {
      title: name[language],
      description: description?.[language],
      illustration: icon,
      lat,
      lng,
      verification,
    });
  }

  return (
    <Touchable onPress={handlePress} style={styles.row}>
      <IllustrationTile name={icon} gradient={gradient} size={72} />
      <Column gap="xs" flex={1}>
        <AppText variant="bodyStrong">{name[language]}</AppText>
        <FactNote note={description} />
        <VerificationTag isStatic verification={verification} />
      </Column>
      <Icon name="map-outline" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
