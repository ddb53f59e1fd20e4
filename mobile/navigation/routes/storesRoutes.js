import CartScreen from '../../screens/stores/CartScreen.js';
import CheckoutScreen from '../../screens/stores/CheckoutScreen.js';
import DeliveryPinScreen from '../../screens/stores/DeliveryPinScreen.js';
import OrderListScreen from '../../screens/stores/OrderListScreen.js';
import OrderScreen from '../../screens/stores/OrderScreen.js';
import ReservationFormScreen from '../../screens/stores/ReservationFormScreen.js';
import ReservationListScreen from '../../screens/stores/ReservationListScreen.js';
import ReservationScreen from '../../screens/stores/ReservationScreen.js';
import StoreListScreen from '../../screens/stores/StoreListScreen.js';
import StoreScreen from '../../screens/stores/StoreScreen.js';

export default [
  { name: 'Stores', component: StoreListScreen, path: 'stores' },
  { name: 'Store', component: StoreScreen, path: 'stores/:id' },
  { name: 'Cart', component: CartScreen, path: 'cart' },
  { name: 'Checkout', component: CheckoutScreen },
  { name: 'DeliveryPin', component: DeliveryPinScreen },
  { name: 'Orders', component: OrderListScreen, path: 'orders' },
  { name: 'Order', component: OrderScreen, path: 'orders/:id' },
  { name: 'ReservationForm', component: ReservationFormScreen, path: 'stores/:id/reserve' },
  { name: 'Reservations', component: ReservationListScreen, path: 'reservations' },
  { name: 'Reservation', component: ReservationScreen, path: 'reservations/:id' },
];
