import { SESSION } from './backup-fixtures';
import { enterText, pressButton, renderApp, runAndSettle, type RenderOptions } from './render-app';

export const VALID_CODE = '40718265';

export const renderSignedIn = (fakes = {}, options: RenderOptions = {}) =>
  renderApp({ link: 'backup', ...options, fakes: { sessionStore: { session: SESSION }, ...fakes } });

export async function requestCode(email = SESSION.email) {
  await pressButton('Sign in with email');
  await enterText('Email address', email);
  await pressButton('Send code');
}

export async function enterCode(code: string) {
  await enterText('Sign-in code', code);
  await runAndSettle();
}
