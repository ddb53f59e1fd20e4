import { rateQuerySchema } from '@majung/common/schemas/rateSchemas.js';
import { getRateQuotesJson } from '../controllers/rateController.js';
import { sendJsonText } from '../utils/sendJson.js';

export default [
  {
    method: 'get',
    path: '/rates',
    access: 'guest',
    query: rateQuerySchema,
    controller: getRateQuotesJson,
    send: sendJsonText,
  },
];
