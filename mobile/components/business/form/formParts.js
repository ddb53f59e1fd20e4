import DetailFields from './DetailFields.js';
import HoursFields from './HoursFields.js';
import ServiceFields from './ServiceFields.js';
import StoreLocationFields from './StoreLocationFields.js';

/** Each part is a step of registration and a row of the store's settings. */
export const BUSINESS_FORM_PARTS = [
  {
    name: 'details',
    illustration: 'convenience-store',
    gradient: 'peach',
    Fields: DetailFields,
    fieldNames: ['name', 'category', 'photoId', 'specialty', 'description'],
  },
  {
    name: 'location',
    illustration: 'round-pushpin',
    gradient: 'sky',
    Fields: StoreLocationFields,
    fieldNames: ['countryCode', 'lat', 'lng', 'address', 'phone'],
  },
  {
    name: 'services',
    illustration: 'motor-scooter',
    gradient: 'mint',
    Fields: ServiceFields,
    fieldNames: ['offers', 'currency', 'deliveryFee', 'deliveryMinimum', 'deliveryRadiusKm'],
  },
  {
    name: 'hours',
    illustration: 'alarm-clock',
    gradient: 'lavender',
    Fields: HoursFields,
    fieldNames: ['hours'],
  },
];
