import ListingEditScreen from '../../screens/community/ListingEditScreen.js';
import ListingFormScreen from '../../screens/community/ListingFormScreen.js';
import ListingScreen from '../../screens/community/ListingScreen.js';
import MyListingsScreen from '../../screens/community/MyListingsScreen.js';

export default [
  { name: 'ListingForm', component: ListingFormScreen, path: 'listings/new' },
  { name: 'Listing', component: ListingScreen, path: 'listings/:id' },
  { name: 'ListingEdit', component: ListingEditScreen, path: 'listings/:id/edit' },
  { name: 'MyListings', component: MyListingsScreen, path: 'me/listings' },
];
