import { act, screen } from '@testing-library/react-native';
import { buildReport, buildValue } from '../../support/fixtures';
import { buildChange, buildFerritinReports } from '../../support/history';
import { presentedModals } from '../../support/MockModal';
import { renderApp, settleApp } from '../../support/renderApp';

const [, REPORT] = buildFerritinReports();

const openReport = report =>
  renderApp({
    route: 'ReportDetail',
    params: { reportId: report.id },
    records: { reports: [report] },
  });

async function pressButton(user, name) {
  await user.press(screen.getByRole('button', { name }));
  await settleApp();
}

describe('changes', () => {
  it('shows the direction and the delta', async () => {
    await openReport(REPORT);
    expect(
      screen.getByRole('button', {
        name: 'Ferritin, fell from 24 to 11 ng/mL, −13',
      }),
    ).toBeOnTheScreen();
  });

  it('marks a pair that is not comparable', async () => {
    const change = buildChange({
      direction: 'not_comparable',
      previousValue: null,
      delta: null,
    });
    await openReport(buildReport({ values: [buildValue({ change })] }));
    expect(
      screen.getByRole('button', { name: 'Ferritin, Not comparable' }),
    ).toBeOnTheScreen();
  });

  it('keeps a small change of a flagged result ahead of larger ones', async () => {
    const values = [...'ABCDEF'].map(displayName =>
      buildValue({ displayName, change: buildChange() }),
    );
    values.push(
      buildValue({ flag: 'low', change: buildChange({ delta: '-1' }) }),
    );
    await openReport(buildReport({ values }));
    expect(
      screen.getAllByRole('button', { name: /fell from/ })[0],
    ).toHaveAccessibleName(/^Ferritin/);
  });
});

describe('notices', () => {
  const buildCriticalReport = (labDate, fields) =>
    buildReport({
      labDate,
      values: [buildValue({ flag: 'high', notice: 'critical', ...fields })],
    });

  beforeEach(() => jest.setSystemTime(new Date(2026, 5, 15)));

  it.each([
    ['2026-06-01', /contact a doctor or the lab today/],
    ['2026-05-31', /make sure that a doctor has seen it/],
  ])('words a critical result of %s for its age', async (labDate, expected) => {
    await openReport(buildCriticalReport(labDate));
    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });

  it('does not wait for the review of an uncertain number', async () => {
    await openReport({
      ...buildCriticalReport(null, { reviewReason: 'uncertain_value' }),
      status: 'needs_review',
    });
    expect(screen.getByRole('alert')).toHaveTextContent(
      /If this number is right/,
    );
  });
});

it('copies the questions', async () => {
  const { user, services } = await openReport(REPORT);
  await pressButton(user, 'Copy');
  expect(services.clipboard.copyText).toHaveBeenCalledWith(
    '• What could explain that?\n• When should I retest?',
  );
});

describe('sharing', () => {
  it('shares the chosen content in the chosen language', async () => {
    const { user, server, services } = await openReport(REPORT);
    server.on('GET /reports/:id/share-text', ({ query }) => ({
      text: `${query.content} in ${query.language}`,
    }));
    await pressButton(user, 'Share this report');
    await user.press(screen.getByRole('radio', { name: 'Questions' }));
    await user.press(screen.getByRole('radio', { name: 'Deutsch' }));
    await settleApp();
    await pressButton(user, 'Share as text');
    expect(services.share.shareText).toHaveBeenCalledWith('questions in de');
  });

  it('opens the system sheet only after its own is dismissed', async () => {
    const { user, server, services } = await openReport(REPORT);
    server.on('GET /reports/:id/share-text', () => ({ text: 'Summary' }));
    const modalCounts = [];
    services.share.shareText.mockImplementation(async () =>
      modalCounts.push(presentedModals.count),
    );
    await pressButton(user, 'Share this report');
    await pressButton(user, 'Share as text');
    expect(modalCounts).toEqual([0]);
  });

  it('offers a retry when the text cannot be fetched', async () => {
    const { user, server } = await openReport(REPORT);
    server.isReachable = false;
    await pressButton(user, 'Share this report');
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Share as text' }),
    ).toBeDisabled();
  });
});

it('changes the date', async () => {
  const { user, server } = await openReport(REPORT);
  server.on('PATCH /reports/:id', ({ body }) =>
    server.putRecord('reports', { ...REPORT, ...body }),
  );
  await pressButton(user, 'Report actions');
  await pressButton(user, 'Change the date');
  await pressButton(user, /^Test date/);
  await act(async () =>
    screen.getByLabelText('Test date').props.onChange(new Date(2025, 2, 1)),
  );
  await pressButton(user, 'Save');
  expect(
    screen.getByRole('heading', { name: '1 March 2025' }),
  ).toBeOnTheScreen();
});
