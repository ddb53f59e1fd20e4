import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useRole } from '../../state/storeHooks.js';
import { spacing } from '../../theme/index.js';
import Illustration from '../ui/Illustration.js';
import ListRow from '../ui/ListRow.js';
import RowGroup from '../ui/RowGroup.js';

function RoleRow({ illustration, messageKey, route }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Illustration name={illustration} size={44} />}
      title={t(`me.${messageKey}.title`)}
      subtitle={t(`me.${messageKey}.description`)}
      onPress={() => navigation.navigate(route)}
      style={styles.row}
    />
  );
}

export default function RoleRows() {
  const role = useRole();
  return (
    <RowGroup>
      <RoleRow
        illustration="convenience-store"
        messageKey={role === 'business' ? 'ownBusiness' : 'newBusiness'}
        route="MyBusinesses"
      />
      {role === 'admin' && <RoleRow illustration="shield" messageKey="admin" route="Admin" />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.card },
});
