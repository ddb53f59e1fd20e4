import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Divider from '../ui/Divider.js';
import ListRow from '../ui/ListRow.js';
import Tag from '../ui/Tag.js';
import IllustratedHeading from './IllustratedHeading.js';

export default function CreditGroupCard({
  group: { illustration, heading, note, credits },
  onSelect,
}) {
  const { language } = useLocale();
  return (
    <Card>
      <IllustratedHeading illustration={illustration} title={heading[language]} />
      {note && <AppText color="textSecondary">{note[language]}</AppText>}
      <View>
        {credits.map((credit) => (
          <Fragment key={credit.name}>
            <Divider />
            <ListRow
              title={credit.name}
              subtitle={credit.notice}
              trailing={<Tag label={credit.license.name} style={styles.tag} />}
              onPress={() => onSelect(credit)}
            />
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'center' },
});
