import { useNavigation } from '@react-navigation/native';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import ActionSheet from '../../modals/ActionSheet.js';
import HeaderButton from '../ui/HeaderButton.js';
import Illustration from '../ui/Illustration.js';

const ILLUSTRATION_BY_ROUTE_NAME = {
  NewPost: 'camera-with-flash',
  ListingForm: 'memo',
  Feedback: 'megaphone',
};

/** The header's plus button and its menu. */
export default function CreateMenuButton() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const menuSheet = useDisclosure();
  const actions = Object.entries(ILLUSTRATION_BY_ROUTE_NAME).map(([routeName, illustration]) => ({
    leading: <Illustration name={illustration} />,
    title: t(`createMenu.${routeName}.title`),
    subtitle: t(`createMenu.${routeName}.subtitle`),
    onPress: () => navigation.navigate(routeName),
  }));

  return (
    <>
      <HeaderButton
        icon="add-circle-outline"
        label={t('createMenu.title')}
        onPress={menuSheet.open}
      />
      {menuSheet.isOpen && (
        <ActionSheet title={t('createMenu.title')} actions={actions} onClose={menuSheet.close} />
      )}
    </>
  );
}
