import { cityQuerySchema, forecastQuerySchema } from '@majung/common/schemas/weatherSchemas.js';
import { getForecast, listCities } from '../controllers/weatherController.js';

export default [
  {
    method: 'get',
    path: '/cities',
    access: 'guest',
    query: cityQuerySchema,
    controller: listCities,
  },
  {
    method: 'get',
    path: '/weather',
    access: 'guest',
    query: forecastQuerySchema,
    controller: getForecast,
  },
];
