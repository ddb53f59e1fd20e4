import { createProductionAdapters } from '@majung/backend/adapters/productionAdapters.js';
import { createFakeMessaging } from '../fakes/fakeMessaging.js';
import { createFakePaymentProvider } from '../fakes/fakePaymentProvider.js';
import { fakeTranslator } from '../fakes/fakeTranslator.js';

/** The production adapters, with a fake for each outside service. Tests use these too. */
export function createDevAdapters(config, { onMessage }) {
  return {
    ...createProductionAdapters(config),
    ...createFakeMessaging(onMessage),
    paymentProvider: createFakePaymentProvider(),
    ...(!config.translationUrl && { translator: fakeTranslator }),
  };
}
