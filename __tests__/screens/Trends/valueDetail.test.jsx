import { fireEvent, screen } from '@testing-library/react-native';
import { buildReport, buildValue } from '../../support/fixtures';
import { buildFerritinReports } from '../../support/history';
import { renderApp } from '../../support/renderApp';

const openFerritin = (reports, params) =>
  renderApp({
    route: 'ValueDetail',
    params: { analyteCode: 'ferritin', ...params },
    records: { reports },
  });

const getChart = name => screen.getByRole('img', { name });

it('describes the chart from the oldest result to the latest', async () => {
  await openFerritin(buildFerritinReports().reverse());
  expect(
    getChart(/2 results. First: 24 ng\/mL, 9 Jun 2025.*Latest: 11 ng\/mL/),
  ).toBeOnTheScreen();
});

it('shows the change and the full explanation of the latest result', async () => {
  await openFerritin(buildFerritinReports());
  expect(
    screen.getByText('9 Jun 2026 · down 13 since 9 Jun 2025'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Ferritin is a protein that stores iron.'),
  ).toBeOnTheScreen();
});

it('shows the older result that it was opened from', async () => {
  const reports = buildFerritinReports();
  await openFerritin(reports, {
    reportId: reports[0].id,
    valueId: reports[0].values[0].id,
  });
  expect(screen.queryByText(/down 13/)).toBeNull();
});

it('shows a tooltip for the point nearest to a touch', async () => {
  await openFerritin(buildFerritinReports());
  fireEvent(screen.getByTestId('chart-plot'), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
  fireEvent(screen.getByTestId('chart-touch-area'), 'responderGrant', {
    nativeEvent: { locationX: 40, locationY: 90 },
  });
  expect(screen.getByText('9 Jun 2025 · In range')).toBeOnTheScreen();
});

it.each([
  ['an unconfirmed report', { status: 'needs_review' }],
  ['a duplicate report', { duplicateOfId: 'original' }],
  ['the second unit of a test', { values: [buildValue({ isPrimary: false })] }],
])('leaves %s off the chart', async (_name, fields) => {
  await openFerritin([...buildFerritinReports(), buildReport(fields)]);
  expect(getChart(/2 results/)).toBeOnTheScreen();
});

it('says when results come from different cycle phases', async () => {
  await openFerritin(
    [
      ['follicular', '2026-06-09'],
      ['luteal', '2026-12-12'],
    ].map(([cyclePhase, labDate]) =>
      buildReport({ labDate, values: [buildValue({ cyclePhase })] }),
    ),
  );
  expect(screen.getByText(/different phases of the cycle/)).toBeOnTheScreen();
});

it('opens the report of a past result', async () => {
  const { user } = await openFerritin(buildFerritinReports());
  await user.press(screen.getByRole('button', { name: /^9 Jun 2025, 24/ }));
  expect(
    screen.getByRole('heading', { name: '9 June 2025' }),
  ).toBeOnTheScreen();
});

it('says so when the test has no results left', async () => {
  await openFerritin([]);
  expect(screen.getByText('No results for this test')).toBeOnTheScreen();
});
