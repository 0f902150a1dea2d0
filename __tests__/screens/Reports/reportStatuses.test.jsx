import { screen } from '@testing-library/react-native';
import { apiError } from '../../support/createTestServer';
import { buildReport, buildValue } from '../../support/fixtures';
import { renderApp, settleApp } from '../../support/renderApp';

const FAILED = { status: 'failed', values: [], labDate: null };
const LOCKED = {
  ...FAILED,
  errorCode: 'unreadable',
  errorDetail: 'password_required',
};

async function renderReport(fields) {
  const report = buildReport(fields);
  const context = await renderApp({
    route: 'ReportDetail',
    params: { reportId: report.id },
    records: { reports: [report] },
  });
  return {
    ...context,
    queuedReport: {
      ...report,
      status: 'queued',
      errorCode: null,
      errorDetail: null,
    },
  };
}

async function submitPassword(user, password) {
  await user.press(screen.getByRole('button', { name: 'Enter password' }));
  await user.paste(await screen.findByLabelText('PDF password'), password);
  await user.press(screen.getByRole('button', { name: 'Unlock and read' }));
  await settleApp();
}

it('shows the page that is being read', async () => {
  await renderReport({ status: 'analysing', pageCount: 3, readPageCount: 1 });

  expect(
    screen.getByRole('heading', { name: 'Reading page 2 of 3' }),
  ).toBeOnTheScreen();
});

it('does not show the number of an uncertain row', async () => {
  await renderReport({
    status: 'needs_review',
    values: [buildValue({ value: '431', reviewReason: 'decimal_point' })],
  });

  expect(screen.getByText('Check the decimal point')).toBeOnTheScreen();
  expect(screen.queryByText(/431/)).toBeNull();
});

it('counts an uncertain row as not rated', async () => {
  await renderReport({
    status: 'needs_review',
    values: [buildValue({ flag: 'high', reviewReason: 'decimal_point' })],
  });

  expect(screen.getByText('1 not rated')).toBeOnTheScreen();
});

it('retries a failed report', async () => {
  const { user, server, queuedReport } = await renderReport({
    ...FAILED,
    errorCode: 'timeout',
  });
  server.on('POST /reports/:id/retry', () => queuedReport);

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(
    await screen.findByRole('heading', { name: 'Waiting its turn' }),
  ).toBeOnTheScreen();
});

it('shows a wrong PDF password beside the field', async () => {
  const { user, server } = await renderReport(LOCKED);
  server.on('POST /reports/:id/unlock', () => {
    throw apiError(422, 'wrong_password');
  });

  await submitPassword(user, 'wrong');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'That password didn’t open the PDF.',
  );
});

it('sends a PDF password without storing it', async () => {
  const { user, server, store, queuedReport } = await renderReport(LOCKED);
  const unlockReport = server.on(
    'POST /reports/:id/unlock',
    () => queuedReport,
  );

  await submitPassword(user, 's3cret');

  expect(unlockReport.mock.lastCall[0].body).toEqual({ password: 's3cret' });
  expect(JSON.stringify(store.getState())).not.toContain('s3cret');
});

it('says so when the report no longer exists', async () => {
  await renderApp({ route: 'ReportDetail', params: { reportId: 'deleted' } });

  expect(
    screen.getByRole('heading', { name: 'This report is gone' }),
  ).toBeOnTheScreen();
});
