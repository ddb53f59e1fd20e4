import DeclarationScreen from '../../screens/entry/DeclarationScreen.js';
import EntryPrepScreen from '../../screens/entry/EntryPrepScreen.js';
import FilingConfirmationScreen from '../../screens/entry/FilingConfirmationScreen.js';
import PassportFormScreen from '../../screens/entry/PassportFormScreen.js';
import TripFormScreen from '../../screens/entry/TripFormScreen.js';

export default [
  { name: 'EntryPrep', component: EntryPrepScreen, path: 'entry' },
  { name: 'Declaration', component: DeclarationScreen, path: 'entry/forms/:id' },
  { name: 'TripForm', component: TripFormScreen, path: 'entry/trip' },
  { name: 'PassportForm', component: PassportFormScreen },
  { name: 'FilingConfirmation', component: FilingConfirmationScreen },
];
