import { generateEmail } from '../../support/userFixtures.js';

const openSignIn = (app) => app.pressControl(app.t('common.signIn'));

async function requestCode(app) {
  const email = generateEmail().slice(-20);
  await openSignIn(app);
  await app.enterText(app.t('signIn.email.label'), email);
  await app.pressControl(app.t('signIn.sendCode'));
  await app.waitForText(app.t('signIn.codeHeadline'));
  return email;
}

export default {
  name: 'account',
  scenarios: [
    { name: 'welcome', route: 'Welcome', isFreshInstall: true },
    {
      name: 'country-setup',
      route: 'CountrySetup',
      isFreshInstall: true,
      prepareScreen: (app) => app.pressControl(app.t('welcome.guest')),
    },
    {
      name: 'home-country-sheet',
      route: 'CountrySetup',
      isFreshInstall: true,
      async prepareScreen(app) {
        await app.pressControl(app.t('welcome.guest'));
        await app.pressControl(new RegExp(app.t('account.homeCountry')));
      },
    },
    {
      name: 'sign-in-email',
      route: 'SignIn',
      link: '/me',
      prepareScreen: openSignIn,
      otherStates: ['offline'],
    },
    {
      name: 'sign-in-phone-invalid',
      route: 'SignIn',
      link: '/me',
      async prepareScreen(app) {
        await openSignIn(app);
        await app.pressControl(app.t('signIn.phone.switchTo'));
        await app.enterText(app.t('signIn.phone.label'), '010 12');
        await app.pressControl(app.t('signIn.sendCode'));
      },
    },
    {
      name: 'code-entry',
      route: 'CodeEntry',
      link: '/me',
      async prepareScreen(app) {
        await requestCode(app);
        await app.enterText(app.t('signIn.codeLabel'), '0042');
      },
    },
    {
      name: 'profile-setup',
      route: 'ProfileSetup',
      link: '/me',
      async prepareScreen(app, { server }) {
        await app.enterText(
          app.t('signIn.codeLabel'),
          server.findSignInCode(await requestCode(app)),
        );
        await app.waitForText(app.t('signIn.profileHeadline'));
      },
    },
  ],
};
