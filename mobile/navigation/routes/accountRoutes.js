import CodeEntryScreen from '../../screens/account/CodeEntryScreen.js';
import CountrySetupScreen from '../../screens/account/CountrySetupScreen.js';
import ProfileSetupScreen from '../../screens/account/ProfileSetupScreen.js';
import SignInScreen from '../../screens/account/SignInScreen.js';
import WelcomeScreen from '../../screens/account/WelcomeScreen.js';
import CreditsScreen from '../../screens/legal/CreditsScreen.js';
import LegalDocumentScreen from '../../screens/legal/LegalDocumentScreen.js';
import AccountDeletionScreen from '../../screens/me/AccountDeletionScreen.js';
import AccountScreen from '../../screens/me/AccountScreen.js';
import LanguageSettingsScreen from '../../screens/me/LanguageSettingsScreen.js';
import ProfileFormScreen from '../../screens/me/ProfileFormScreen.js';

export default [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'CountrySetup', component: CountrySetupScreen },
  { name: 'SignIn', component: SignInScreen },
  { name: 'CodeEntry', component: CodeEntryScreen },
  { name: 'ProfileSetup', component: ProfileSetupScreen },
  { name: 'ProfileForm', component: ProfileFormScreen, path: 'me/profile' },
  { name: 'LanguageSettings', component: LanguageSettingsScreen, path: 'me/languages' },
  { name: 'Account', component: AccountScreen, path: 'me/account' },
  { name: 'AccountDeletion', component: AccountDeletionScreen, path: 'me/delete' },
  { name: 'LegalDocument', component: LegalDocumentScreen, path: 'legal/:id' },
  { name: 'Credits', component: CreditsScreen, path: 'credits' },
];
