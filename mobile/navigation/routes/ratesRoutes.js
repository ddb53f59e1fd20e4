import ExchangeScreen from '../../screens/rates/ExchangeScreen.js';

export default [{ name: 'Exchange', component: ExchangeScreen, path: 'exchange' }];
