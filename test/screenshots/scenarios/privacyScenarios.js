import { setUpTransferredOrder } from '../../support/transferredOrder.js';

const deletionScenario = { route: 'AccountDeletion', link: '/me/delete', user: 'traveler' };

async function createCustomerWithRefund({ server }) {
  const storeFields = {
    name: 'Grandma Soonja’s Charcoal Barbecue Da Nang',
    currency: 'VND',
    dish: { price: '12850000' },
  };
  return (await setUpTransferredOrder(server, storeFields)).customer;
}

const openConfirmation = (app) => app.pressControl(app.t('accountDeletion.submit'));

export default {
  name: 'privacy',
  scenarios: [
    { name: 'account-guest', route: 'Account', link: '/me/account' },
    { name: 'terms', route: 'LegalDocument', link: '/legal/terms' },
    { name: 'privacy', route: 'LegalDocument', link: '/legal/privacy' },
    { name: 'credits', route: 'Credits', link: '/credits' },
    {
      name: 'license',
      route: 'Credits',
      link: '/credits',
      prepareScreen: (app) => app.pressControl(/^Fluent Emoji/),
    },
    { ...deletionScenario, name: 'deletion' },
    { ...deletionScenario, name: 'deletion-guest', user: undefined },
    { ...deletionScenario, name: 'deletion-refund', user: createCustomerWithRefund },
    ...['loading', 'error', 'offline'].map((state) => ({
      ...deletionScenario,
      name: `deletion-${state}`,
      state,
    })),
    { ...deletionScenario, name: 'deletion-confirmation', prepareScreen: openConfirmation },
    {
      ...deletionScenario,
      name: 'deletion-done',
      user: ({ server }) => server.createUser(),
      async prepareScreen(app) {
        await openConfirmation(app);
        await app.pressControl(app.t('accountDeletion.confirm'));
        await app.waitForText(app.t('accountDeletion.doneTitle'));
      },
    },
  ],
};
