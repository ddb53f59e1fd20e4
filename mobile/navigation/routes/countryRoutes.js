import AppLinksScreen from '../../screens/country/AppLinksScreen.js';
import CountryInfoScreen from '../../screens/country/CountryInfoScreen.js';
import EmergencyScreen from '../../screens/country/EmergencyScreen.js';
import PlaceMapScreen from '../../screens/country/PlaceMapScreen.js';
import AdminAppLinksScreen from '../../screens/countryAdmin/AdminAppLinksScreen.js';
import AdminCountriesScreen from '../../screens/countryAdmin/AdminCountriesScreen.js';
import AdminCountryScreen from '../../screens/countryAdmin/AdminCountryScreen.js';
import AdminRecordFormScreen from '../../screens/countryAdmin/AdminRecordFormScreen.js';
import AdminRecordItemsScreen from '../../screens/countryAdmin/AdminRecordItemsScreen.js';

export default [
  { name: 'CountryInfo', component: CountryInfoScreen, path: 'countries/:id' },
  { name: 'AppLinks', component: AppLinksScreen, path: 'countries/:id/apps' },
  { name: 'Emergency', component: EmergencyScreen, path: 'emergency' },
  { name: 'PlaceMap', component: PlaceMapScreen },
  { name: 'AdminCountries', component: AdminCountriesScreen, path: 'admin/countries' },
  { name: 'AdminCountry', component: AdminCountryScreen, path: 'admin/countries/:id' },
  { name: 'AdminAppLinks', component: AdminAppLinksScreen, path: 'admin/app-links' },
  { name: 'AdminRecordItems', component: AdminRecordItemsScreen },
  { name: 'AdminRecordForm', component: AdminRecordFormScreen },
];
