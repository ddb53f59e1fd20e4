import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useConnection.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import ActionSheet from '../../modals/ActionSheet.js';
import { spacing } from '../../theme/index.js';
import IconButton from '../ui/IconButton.js';
import ListRow from '../ui/ListRow.js';
import Row from '../ui/Row.js';

/** A ListRow with a menu of `actions`, which need the server. */
export default function MenuRow({ actions, isBusy, ...rowProps }) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const menuSheet = useDisclosure();
  return (
    <Row gap="none">
      <ListRow trailing={null} style={styles.row} {...rowProps} />
      <IconButton
        icon="ellipsis-vertical"
        size={18}
        color="textSecondary"
        label={t('countryAdmin.itemMenu', { name: rowProps.title })}
        disabled={isBusy || !isOnline}
        onPress={menuSheet.open}
        style={styles.menuButton}
      />
      {menuSheet.isOpen && (
        <ActionSheet title={rowProps.title} actions={actions} onClose={menuSheet.close} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1 },
  menuButton: { marginRight: -spacing.md },
});
