import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import ConfirmationSheet from '../../modals/ConfirmationSheet.js';
import { showErrorToast } from '../../utils/toasts.js';
import MenuRow from './MenuRow.js';

/** The item at `index`. `previousIndex` and `nextIndex` are its neighbors on screen, if any. */
export default function PartItemRow({
  items,
  index,
  previousIndex,
  nextIndex,
  onSaveItems,
  ...rowProps
}) {
  const { t } = useLocale();
  const deletionSheet = useDisclosure();

  function swapItems(otherIndex) {
    const reorderedItems = [...items];
    [reorderedItems[index], reorderedItems[otherIndex]] = [items[otherIndex], items[index]];
    onSaveItems(reorderedItems).catch(showErrorToast);
  }

  const actions = [
    previousIndex !== undefined && {
      icon: 'arrow-up',
      title: t('countryAdmin.moveUp'),
      onPress: () => swapItems(previousIndex),
    },
    nextIndex !== undefined && {
      icon: 'arrow-down',
      title: t('countryAdmin.moveDown'),
      onPress: () => swapItems(nextIndex),
    },
    {
      icon: 'trash-outline',
      title: t('common.delete'),
      isDestructive: true,
      onPress: deletionSheet.open,
    },
  ];
  return (
    <>
      <MenuRow actions={actions} {...rowProps} />
      {deletionSheet.isOpen && (
        <ConfirmationSheet
          isDestructive
          title={t('countryAdmin.deleteTitle', { name: rowProps.title })}
          message={t('countryAdmin.deleteMessages.item')}
          confirmLabel={t('common.delete')}
          onConfirm={() => onSaveItems(items.filter((_item, otherIndex) => otherIndex !== index))}
          onClose={deletionSheet.close}
        />
      )}
    </>
  );
}
