import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useExternalActions } from '../../hooks/useExternalActions.js';
import { useLocale } from '../../hooks/useLocale.js';
import { spacing } from '../../theme/index.js';
import Divider from '../ui/Divider.js';
import Icon from '../ui/Icon.js';
import ListRow from '../ui/ListRow.js';
import FactCard from './FactCard.js';
import FactNote from './FactNote.js';

const ILLUSTRATION = 'classical-building';
const NUMBER_KEYS = ['emergencyNumber', 'officeNumber', 'consularNumber'];

export default function MissionCard({ mission }) {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const { dialNumber } = useExternalActions();
  const { address, lat, lng } = mission;
  const title = mission.name[language];
  const isApproximate = mission.locationVerification.status !== 'sourced';

  function handleMapPress() {
    navigation.navigate('PlaceMap', {
      title,
      address,
      lat,
      lng,
      isApproximate,
      illustration: ILLUSTRATION,
    });
  }

  return (
    <FactCard illustration={ILLUSTRATION} title={title} verification={mission.verification}>
      <View style={styles.rows}>
        {NUMBER_KEYS.filter((key) => mission[key]).map((key) => (
          <Fragment key={key}>
            <ListRow
              title={mission[key]}
              subtitle={t(`countryInfo.missions.${key}`)}
              aria-label={t('emergency.call', {
                name: t(`countryInfo.missions.${key}`),
                number: mission[key],
              })}
              trailing={
                <Icon
                  name="call"
                  size={20}
                  color={key === 'emergencyNumber' ? 'danger' : 'primaryText'}
                />
              }
              onPress={() => dialNumber(mission[key])}
            />
            <Divider />
          </Fragment>
        ))}
        <ListRow
          title={t(
            isApproximate ? 'countryInfo.missions.showArea' : 'countryInfo.missions.showPin',
          )}
          subtitle={address}
          trailing={<Icon name="map-outline" size={20} />}
          onPress={handleMapPress}
        />
      </View>
      <FactNote note={mission.note} />
    </FactCard>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -spacing.sm },
});
