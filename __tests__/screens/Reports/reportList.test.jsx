import { fireEvent, screen } from '@testing-library/react-native';
import {
  createTestServer,
  NETWORK_FAILURE,
} from '../../support/createTestServer';
import { buildReport, buildValue } from '../../support/fixtures';
import { renderApp, settleApp } from '../../support/renderApp';

const renderList = reports =>
  renderApp({ route: 'ReportsTab', records: { reports } });

async function deleteWithScreenReader(user) {
  fireEvent(
    screen.getByRole('button', { name: /12 December/ }),
    'accessibilityAction',
    {
      nativeEvent: { actionName: 'delete' },
    },
  );
  await settleApp();
  await user.press(screen.getByRole('button', { name: 'Delete report' }));
  await settleApp();
}

it('groups reports by year, newest first, after those without a date', async () => {
  await renderList(
    ['2025-12-04', null, '2026-12-12', '2026-06-09'].map(labDate =>
      buildReport({ labDate }),
    ),
  );

  const texts = screen
    .getAllByText(/^(No date yet|\d{4}|\d+ \w+)$/)
    .map(element => element.props.children);

  expect(texts).toEqual([
    'No date yet',
    '2026',
    '12 December',
    '9 June',
    '2025',
    '4 December',
  ]);
});

it('counts the values outside their range in a ready report', async () => {
  const values = ['low', 'high', 'discuss', 'in_range'].map(flag =>
    buildValue({ flag }),
  );
  await renderList([buildReport({ values })]);

  expect(screen.getByText('2 outside range')).toBeOnTheScreen();
});

it('counts no flags in a report that needs a check', async () => {
  const values = [buildValue({ flag: 'low' })];
  await renderList([buildReport({ status: 'needs_review', values })]);

  expect(screen.queryByText(/outside range/)).not.toBeOnTheScreen();
});

it('deletes a report through the screen reader action', async () => {
  const { user, server } = await renderList([buildReport()]);
  server.on('DELETE /reports/:id');

  await deleteWithScreenReader(user);

  expect(
    screen.getByRole('heading', { name: 'No reports yet' }),
  ).toBeOnTheScreen();
});

it('says why a deletion failed', async () => {
  const { user, server } = await renderList([buildReport()]);
  server.isReachable = false;

  await deleteWithScreenReader(user);

  expect(screen.getByRole('alert')).toHaveTextContent(/can’t be reached/);
});

it('offers a retry instead of the empty state when the first sync fails', async () => {
  const server = createTestServer();
  server.on('GET /profiles/:id/sync', () => {
    throw NETWORK_FAILURE;
  });

  await renderApp({ route: 'ReportsTab', server });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText('No reports yet')).toBeNull();
});
