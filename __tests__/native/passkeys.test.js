import { Passkey } from 'react-native-passkey';
import { passkeys } from '../../src/native/passkeys';

jest.mock('react-native-passkey', () => ({
  Passkey: { create: jest.fn(), get: jest.fn() },
}));

it('resolves with null when the user cancels', async () => {
  Passkey.get.mockRejectedValue({ error: 'UserCancelled' });

  await expect(passkeys.get({})).resolves.toBeNull();
});

it.each([
  ['CredentialAlreadyExists', 'passkey_exists'],
  ['NoCredentials', 'passkey_missing'],
  ['BadConfiguration', 'passkey_unavailable'],
])('reports %s as %s', async (error, code) => {
  Passkey.create.mockRejectedValue({ error });

  await expect(passkeys.create({})).rejects.toMatchObject({ code });
});
