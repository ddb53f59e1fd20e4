import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import ConfirmationSheet from '../../modals/ConfirmationSheet.js';

/** While `isActive`, a ConfirmationSheet asks before the screen closes, unless `canExit()`. */
export default function ExitGuard({ isActive, canExit, ...sheetProps }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isActive, ({ data }) => {
    if (canExit?.()) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmationSheet
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
      {...sheetProps}
    />
  );
}
