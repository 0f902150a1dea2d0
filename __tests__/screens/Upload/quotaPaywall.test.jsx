import { act, screen } from '@testing-library/react-native';
import { syncAccount } from '../../../src/store/sync/thunks';
import { renderApp, settleApp } from '../../support/renderApp';
import { buildPdf, serveUploads } from '../../support/uploads';

// iOS refuses to present a sheet above a system picker or a sibling sheet.

const queryPaywall = () => screen.queryByText('Pay once, keep it for life');

async function pressButton(user, name) {
  await user.press(screen.getByRole('button', { name }));
  await settleApp();
}

/** Uploads one PDF, which stays queued until `exceedQuota` fails it. */
async function uploadPdf() {
  const context = await renderApp({ route: 'AddReport' });
  const { server, services, store, user } = context;
  const { reports } = serveUploads(server, { status: 'queued', values: [] });
  server.on('GET /reports/:id', () => reports[0]);
  services.pickers.pickPdfs.mockResolvedValueOnce({
    status: 'picked',
    files: [buildPdf('a.pdf')],
  });
  await pressButton(user, /^PDF/);

  async function exceedQuota() {
    const failure = { status: 'failed', errorCode: 'quota' };
    server.putRecord('reports', { ...reports[0], ...failure });
    await act(() => store.dispatch(syncAccount()));
    await settleApp();
  }
  return { ...context, exceedQuota };
}

it('waits until a system picker has closed', async () => {
  const { services, user, exceedQuota } = await uploadPdf();
  let closePicker;
  services.pickers.pickPdfs.mockReturnValueOnce(
    new Promise(resolve => {
      closePicker = () => resolve({ status: 'cancelled', files: [] });
    }),
  );
  await pressButton(user, /^PDF/);
  await exceedQuota();
  expect(queryPaywall()).toBeNull();

  await act(async () => closePicker());
  await settleApp();
  expect(queryPaywall()).toBeOnTheScreen();
});

it('waits until another sheet has closed', async () => {
  const { user, exceedQuota } = await uploadPdf();
  await pressButton(user, 'Back');
  await pressButton(user, /^Switch profile/);
  await exceedQuota();
  expect(queryPaywall()).toBeNull();

  await pressButton(user, 'Close');
  await settleApp();
  expect(queryPaywall()).toBeOnTheScreen();
});
