import { act, fireEvent, screen } from '@testing-library/react-native';

import { SIGN_IN_CODE, TEST_EMAIL } from '../../../test/api/inMemoryApi';
import { renderApp } from '../../../test/support/renderApp';

async function enterEmail({ user, t }, email) {
  await user.press(await screen.findByRole('button', { name: t('auth:welcome.start') }));
  await user.paste(await screen.findByLabelText(t('auth:email.label')), email);
  await user.press(screen.getByRole('button', { name: t('auth:email.send') }));
}

async function signIn(app, email) {
  await enterEmail(app, email);
  const codeField = await screen.findByLabelText(app.t('auth:code.label'));
  await act(async () => fireEvent.changeText(codeField, SIGN_IN_CODE));
}

describe('sign-in', () => {
  it('opens the privacy policy from the consent line', async () => {
    const { user, t } = await renderApp({ isSignedIn: false });
    await user.press(await screen.findByRole('link'));
    expect(
      await screen.findByRole('button', { name: t('settings:privacy.contact') }),
    ).toBeOnTheScreen();
  });

  it('switches the language on the welcome screen', async () => {
    const { user } = await renderApp({ isSignedIn: false });
    await user.press(await screen.findByRole('button', { name: '日本語' }));
    expect(await screen.findByText('あゆみ')).toBeOnTheScreen();
  });

  it('reports a malformed address at its field', async () => {
    const app = await renderApp({ isSignedIn: false });
    await enterEmail(app, 'taro@');
    expect(await screen.findByText(app.t('issues.invalidEmail'))).toBeOnTheScreen();
  });

  it('asks a new account for a name', async () => {
    const app = await renderApp({ isSignedIn: false });
    await signIn(app, 'new@example.com');
    expect(await screen.findByLabelText(app.t('auth:name.label'))).toBeOnTheScreen();
  });

  it('offers a retry when the first pull fails', async () => {
    const app = await renderApp({ isSignedIn: false });
    app.api.failNext({ path: '/changes', status: 503 });
    await signIn(app, TEST_EMAIL);
    await app.user.press(await screen.findByRole('button', { name: app.t('actions.retry') }));
    expect(await screen.findByRole('tab', { name: app.t('tabs.Home') })).toBeOnTheScreen();
  });
});
