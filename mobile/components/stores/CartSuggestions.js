import { formatPrice } from '@majung/common/rules/money.js';
import { listCartSuggestions } from '@majung/common/rules/stores/menu.js';
import { useDevice } from '../../contexts/AppContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useCart } from '../../state/cartStore.js';
import IconButton from '../ui/IconButton.js';
import ListRow from '../ui/ListRow.js';
import RowGroup from '../ui/RowGroup.js';
import SectionHeader from '../ui/SectionHeader.js';
import StorePhoto from './StorePhoto.js';

export default function CartSuggestions({ business, menuItems }) {
  const { t } = useLocale();
  const { haptics } = useDevice();
  const { items, setQuantity } = useCart();
  const suggestions = listCartSuggestions(items, menuItems);
  if (suggestions.length === 0) return null;

  function addDish({ id, name, price }) {
    haptics.playTap();
    setQuantity(business, { menuItemId: id, name, price }, 1);
  }

  return (
    <>
      <SectionHeader title={t('cart.suggestions')} />
      <RowGroup>
        {suggestions.map((menuItem) => (
          <ListRow
            key={menuItem.id}
            leading={<StorePhoto business={{ ...business, photo: menuItem.photo }} size={48} />}
            title={menuItem.name}
            subtitle={formatPrice(menuItem.price, business.currency)}
            trailing={
              <IconButton
                icon="add"
                background="primaryTint"
                label={t('stores.addItem', { name: menuItem.name })}
                onPress={() => addDish(menuItem)}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
