import { refreshLocalPrices } from '../services/listingService.js';

export default [
  {
    name: 'refresh-listing-prices',
    cron: '40 20 * * *',
    handler: (_data, context) => refreshLocalPrices(context),
  },
];
