import AdminBusinessesScreen from '../../screens/business/AdminBusinessesScreen.js';
import AdminBusinessScreen from '../../screens/business/AdminBusinessScreen.js';
import BusinessConsoleScreen from '../../screens/business/BusinessConsoleScreen.js';
import BusinessFormScreen from '../../screens/business/BusinessFormScreen.js';
import BusinessRegistrationScreen from '../../screens/business/BusinessRegistrationScreen.js';
import BusinessSettingsScreen from '../../screens/business/BusinessSettingsScreen.js';
import MenuItemFormScreen from '../../screens/business/MenuItemFormScreen.js';
import MenuSortScreen from '../../screens/business/MenuSortScreen.js';
import MyBusinessesScreen from '../../screens/business/MyBusinessesScreen.js';
import PaymentDetailsScreen from '../../screens/business/PaymentDetailsScreen.js';
import PromotionFormScreen from '../../screens/business/PromotionFormScreen.js';

export default [
  { name: 'MyBusinesses', component: MyBusinessesScreen, path: 'business' },
  { name: 'BusinessRegistration', component: BusinessRegistrationScreen, path: 'business/new' },
  { name: 'BusinessConsole', component: BusinessConsoleScreen, path: 'business/:id' },
  { name: 'BusinessSettings', component: BusinessSettingsScreen, path: 'business/:id/settings' },
  { name: 'BusinessForm', component: BusinessFormScreen, path: 'business/:id/settings/:part' },
  { name: 'PaymentDetails', component: PaymentDetailsScreen, path: 'business/:id/payment-details' },
  { name: 'MenuItemForm', component: MenuItemFormScreen, path: 'business/:id/menu-item' },
  { name: 'MenuSort', component: MenuSortScreen, path: 'business/:id/menu-sort-order' },
  { name: 'PromotionForm', component: PromotionFormScreen, path: 'business/:id/promotion' },
  { name: 'AdminBusinesses', component: AdminBusinessesScreen, path: 'admin/businesses' },
  { name: 'AdminBusiness', component: AdminBusinessScreen, path: 'admin/businesses/:id' },
  { name: 'AdminBusinessForm', component: BusinessFormScreen, path: 'admin/businesses/:id/:part' },
];
