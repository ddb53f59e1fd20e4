import { rateQuerySchema } from '@majung/common/schemas/rateSchemas.js';
import { listRateQuotes } from '../controllers/rateController.js';

export default [
  {
    method: 'get',
    path: '/rates',
    access: 'guest',
    query: rateQuerySchema,
    controller: listRateQuotes,
  },
];
