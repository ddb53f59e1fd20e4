import { View } from 'react-native';
import ListRow from '../components/ui/ListRow.js';
import Sheet from './Sheet.js';

/**
 * A menu. `actions` are ListRow props; a falsy entry is skipped. Choosing one closes the sheet,
 * unless it has `keepsOpen` because it replaces the menu with another sheet.
 */
export default function ActionSheet({ title, actions, onClose }) {
  function handleActionPress(action, keepsOpen) {
    if (!keepsOpen) onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.filter(Boolean).map(({ keepsOpen, ...action }) => (
          <ListRow
            key={action.title}
            trailing={null}
            {...action}
            onPress={() => handleActionPress(action, keepsOpen)}
          />
        ))}
      </View>
    </Sheet>
  );
}
