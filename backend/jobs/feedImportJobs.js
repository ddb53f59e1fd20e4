import {
  IMPORT_JOB_NAME_BY_KIND,
  importRates,
  refreshForecasts,
} from '../services/feedImportService.js';

export default [
  {
    name: IMPORT_JOB_NAME_BY_KIND.rates,
    cron: '7 * * * *',
    handler: (_data, context) => importRates(context),
  },
  {
    name: IMPORT_JOB_NAME_BY_KIND.weather,
    cron: '*/15 * * * *',
    handler: (_data, context) => refreshForecasts(context),
  },
];
