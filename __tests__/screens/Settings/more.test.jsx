import { screen } from '@testing-library/react-native';
import { buildAccount, PROFILE, SECOND_PROFILE } from '../../support/fixtures';
import { pressButton } from '../../support/press';
import { renderApp } from '../../support/renderApp';

let app;

const press = name => pressButton(app.user, name);
const queryButton = name => screen.queryByRole('button', { name });

function setProfiles(profiles) {
  app.server.account = { ...app.server.account, profiles };
  return app.server.account;
}

beforeEach(async () => {
  app = await renderApp({
    route: 'MoreTab',
    account: buildAccount({ profiles: [PROFILE, SECOND_PROFILE] }),
  });
});

it('lists a renamed profile', async () => {
  app.server.on('PUT /profiles/:id', ({ params, body }) => {
    setProfiles([PROFILE, { ...params, ...body }]);
    return { ...params, ...body };
  });
  await press(/Ivan/);
  await app.user.paste(screen.getByLabelText('Name'), 'Dad');

  await press('Save');

  expect(queryButton(/Dad/)).toBeOnTheScreen();
});

it('switches to the remaining profile when the active one is deleted', async () => {
  app.server.on(`DELETE /profiles/${PROFILE.id}`, () =>
    setProfiles([SECOND_PROFILE]),
  );
  await press(/12 April 1990/);
  await press('Delete profile');

  await press('Delete for good');

  expect(queryButton('Switch profile, now Ivan')).toBeOnTheScreen();
});

it('returns to Welcome after signing out everywhere', async () => {
  app.server.on('DELETE /auth/sessions');
  await press(/Sign out everywhere/);

  await press('Sign out everywhere');

  expect(queryButton('Send me a code')).toBeOnTheScreen();
});

it('says that deleting the account needs a connection', async () => {
  app.server.isReachable = false;
  await press(/Delete account/);

  await press('Delete for good');

  expect(screen.getByRole('alert')).toHaveTextContent(/can’t be reached/);
});

it('can delete the account after deleting all data', async () => {
  app.server.on('DELETE /me/data', () => setProfiles([]));
  app.server.on('DELETE /me');
  await press(/Delete all data/);
  await press('Delete everything');

  await press('Delete account');
  await press('Delete for good');

  expect(queryButton('Send me a code')).toBeOnTheScreen();
});

it('shares the downloaded export', async () => {
  await press(/Export everything/);

  await press('Export as ZIP');

  expect(app.services.share.shareFile).toHaveBeenCalledWith(
    'file:///plainlab-export.zip',
    'application/zip',
  );
});

it('says that the export needs a connection', async () => {
  app.services.files.download.mockRejectedValue(new Error('offline'));
  await press(/Export everything/);

  await press('Export as ZIP');

  expect(screen.getByRole('alert')).toHaveTextContent(/can’t be reached/);
});
