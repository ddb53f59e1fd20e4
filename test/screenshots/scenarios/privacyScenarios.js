import { setUpTransferredOrder } from '../../support/transferredOrder.js';
import { QUERY_STATES } from '../states.js';

const profileScenario = { route: 'ProfileForm', link: '/me/profile', user: 'traveler' };
const accountScenario = { route: 'Account', link: '/me/account', user: 'traveler' };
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
    { name: 'me-guest', route: 'Me', link: '/me' },
    { name: 'me', route: 'Me', link: '/me', user: 'traveler' },
    {
      name: 'me-long-name',
      route: 'Me',
      link: '/me',
      user: ({ server }) =>
        server.createUser({
          displayName: 'Alexandria Montgomery-Whitford',
          homeCountry: 'AE',
          role: 'admin',
        }),
    },
    { ...profileScenario, name: 'profile-form', otherStates: ['offline', 'guest'] },
    {
      ...profileScenario,
      name: 'profile-form-denied',
      state: 'denied',
      conditions: { photoPermission: 'denied' },
      prepareScreen: (app) => app.pressControl(app.t('avatar.change')),
    },
    { name: 'language-settings', route: 'LanguageSettings', link: '/me/languages' },
    { ...accountScenario, name: 'account' },
    { ...accountScenario, name: 'account-guest', user: undefined },
    {
      ...accountScenario,
      name: 'sign-out',
      prepareScreen: (app) => app.pressControl(app.t('account.signOut')),
    },
    { name: 'terms', route: 'LegalDocument', link: '/legal/terms' },
    { name: 'privacy', route: 'LegalDocument', link: '/legal/privacy' },
    { name: 'credits', route: 'Credits', link: '/credits' },
    {
      name: 'license',
      route: 'Credits',
      link: '/credits',
      prepareScreen: (app) => app.pressControl(/^Fluent Emoji/),
    },
    { ...deletionScenario, name: 'deletion', otherStates: [...QUERY_STATES, 'guest'] },
    { ...deletionScenario, name: 'deletion-refund', user: createCustomerWithRefund },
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
