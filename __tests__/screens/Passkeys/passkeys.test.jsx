import { fireEvent, screen } from '@testing-library/react-native';
import { apiError } from '../../support/createTestServer';
import { createTestServices } from '../../support/createTestServices';
import { buildAccount } from '../../support/fixtures';
import { pressButton } from '../../support/press';
import { renderApp, settleApp } from '../../support/renderApp';

const OPTIONS = { publicKey: { challenge: 'challenge' } };
const CREDENTIAL = { rawId: 'credential' };
const PASSKEY = {
  id: 'passkey',
  providerName: 'iCloud Keychain',
  createdAt: '2026-06-09T12:00:00Z',
  lastUsedAt: null,
};

let app;

const press = name => pressButton(app.user, name);
const queryButton = name => screen.queryByRole('button', { name });

async function start(options) {
  app = await renderApp(options);
  const { server } = app;
  const signIn = () => ({ token: 'token', account: server.account });
  const setPasskeys = passkeys => () => {
    server.account = { ...server.account, passkeys };
    return server.account;
  };
  server.on('POST /auth/code/request');
  server.on('POST /auth/code/verify', signIn);
  server.on('POST /auth/passkey/:ceremony/options', () => OPTIONS);
  server.on('POST /auth/passkey/assert', signIn);
  server.on('POST /auth/passkey/register', setPasskeys([PASSKEY]));
  server.on('DELETE /auth/passkey/passkey', setPasskeys([]));
}

describe('Welcome', () => {
  beforeEach(() => start({ isSignedIn: false }));

  async function signInWithCode() {
    await app.user.paste(screen.getByLabelText('E-mail'), 'anna@example.com');
    await press('Send me a code');
    fireEvent.changeText(screen.getByLabelText('6-digit code'), '123456');
    await settleApp();
  }

  it('signs in with a passkey, and offers no other', async () => {
    app.services.passkeys.get.mockResolvedValue(CREDENTIAL);

    await press('Use a passkey');

    expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
    expect(queryButton('Create a passkey')).toBeNull();
  });

  it('shows no error when the system sheet is cancelled', async () => {
    await press('Use a passkey');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('says that the server refused the passkey', async () => {
    app.services.passkeys.get.mockResolvedValue(CREDENTIAL);
    app.server.on('POST /auth/passkey/assert', () =>
      Promise.reject(apiError(401, 'invalid_passkey')),
    );

    await press('Use a passkey');

    expect(screen.getByRole('alert')).toHaveTextContent(/wasn’t accepted/);
  });

  it('offers a passkey after a code sign-in until it is declined', async () => {
    await signInWithCode();
    expect(queryButton('Create a passkey')).toBeOnTheScreen();

    await press('Not now');

    expect(queryButton('Create a passkey')).toBeNull();
  });
});

it('has no passkey button on a phone without passkeys', async () => {
  const services = createTestServices();
  services.passkeys.isSupported.mockReturnValue(false);

  await start({ isSignedIn: false, services });

  expect(queryButton('Use a passkey')).toBeNull();
});

it('lists a new passkey', async () => {
  await start({ route: 'Passkeys' });
  app.services.passkeys.create.mockResolvedValue(CREDENTIAL);

  await press('Create a passkey');

  expect(screen.getByText('iCloud Keychain')).toBeOnTheScreen();
});

it('removes a passkey after confirmation', async () => {
  await start({
    route: 'Passkeys',
    account: buildAccount({ passkeys: [PASSKEY] }),
  });

  await press('Remove passkey: iCloud Keychain');
  await press('Remove passkey');

  expect(screen.getByText('No passkeys yet')).toBeOnTheScreen();
});
