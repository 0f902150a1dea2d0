import { fireEvent, screen } from '@testing-library/react-native';
import { apiError } from '../../support/createTestServer';
import { buildAccount } from '../../support/fixtures';
import { renderApp, settleApp } from '../../support/renderApp';

async function renderWelcome(options) {
  const context = await renderApp({ isSignedIn: false, ...options });
  const requestCode = context.server.on('POST /auth/code/request');
  context.server.on('POST /auth/code/verify', ({ body }) => {
    if (body.code !== '123456') {
      throw apiError(401, 'invalid_code');
    }
    return { token: 'new-token', account: context.server.account };
  });
  return { ...context, requestCode };
}

async function submitEmail(user, email = 'anna@example.com') {
  await user.paste(screen.getByLabelText('E-mail'), email);
  await user.press(screen.getByRole('button', { name: 'Send me a code' }));
  await settleApp();
}

async function enterCode(code) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
  await settleApp();
}

it('rejects an incomplete address without a request', async () => {
  const { user, requestCode } = await renderWelcome();

  await submitEmail(user, 'anna@');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter a full e-mail address.',
  );
  expect(requestCode).not.toHaveBeenCalled();
});

it('retries from the notice of an unreachable server', async () => {
  const { user, server } = await renderWelcome();
  server.isReachable = false;
  await submitEmail(user);

  server.isReachable = true;
  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(
    await screen.findByRole('heading', { name: 'Check your e-mail' }),
  ).toBeOnTheScreen();
});

it('shows an inline message for a wrong code', async () => {
  const { user } = await renderWelcome();
  await submitEmail(user);

  await enterCode('000000');

  expect(screen.getByRole('alert')).toHaveTextContent(/wrong or has expired/);
});

it('opens Home and stores the token after the right code', async () => {
  const { user, services } = await renderWelcome();
  await submitEmail(user);

  await enterCode('123456');

  expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  expect(await services.tokenStore.getToken()).toBe('new-token');
});

it('opens Profile setup for an account without a profile', async () => {
  const { user } = await renderWelcome({
    account: buildAccount({ profiles: [] }),
  });
  await submitEmail(user);

  await enterCode('123456');

  expect(
    screen.getByRole('heading', { name: 'Who are the results for?' }),
  ).toBeOnTheScreen();
});

it('resends the code only after the delay', async () => {
  const { user, requestCode } = await renderWelcome();
  await submitEmail(user);
  expect(screen.getByRole('button', { name: /New code in/ })).toBeDisabled();

  await settleApp(30_000);
  await user.press(screen.getByRole('button', { name: 'Send a new code' }));
  await settleApp();

  expect(requestCode).toHaveBeenCalledTimes(2);
});
