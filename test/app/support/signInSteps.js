import { screen } from '@testing-library/react-native';
import { enterText, pressControl } from './userActions.js';

/** Completes the open sign-in screen with the code that `server` sends to `email`. */
export async function signInByEmail(server, email) {
  await enterText('E-mail', email);
  await pressControl('Send code');
  await screen.findByText('Enter your code');
  await enterText('6-digit code', server.findSignInCode(email));
}

export async function signOut(app) {
  await app.openLink('/me/account');
  await pressControl('Sign out');
  await screen.findByText('Sign out?');
  await pressControl('Sign out');
  await screen.findByRole('tab', { name: 'Home' });
}
