import { screen } from '@testing-library/react-native';
import { buildReport } from '../../support/fixtures';
import { buildFerritinReports, buildSummary } from '../../support/history';
import { renderApp } from '../../support/renderApp';

const reports = buildFerritinReports();

const openHome = () =>
  renderApp({ records: { reports, summaries: [buildSummary(reports)] } });

it('shows the overall summary', async () => {
  await openHome();
  expect(
    screen.getByRole('heading', { name: 'Most results are in range' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Your summary · 2 reports')).toBeOnTheScreen();
});

it.each([
  [new Date(2026, 5, 9), /from today/],
  [new Date(2026, 5, 20), /11 days old/],
  [new Date(2026, 10, 20), /5 months old/],
  [new Date(2028, 10, 20), /over 2 years old/],
])('words the age of the data on %s', async (today, expected) => {
  jest.setSystemTime(today);
  await openHome();
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('opens a watched value', async () => {
  const { user } = await openHome();
  await user.press(
    screen.getByRole('button', { name: 'Ferritin, 11 ng/mL, Low' }),
  );
  expect(
    screen.getByRole('heading', { name: 'What this means' }),
  ).toBeOnTheScreen();
});

it('opens the list of all values', async () => {
  const { user } = await openHome();
  await user.press(screen.getByRole('button', { name: 'All values' }));
  expect(screen.getByLabelText('Search values')).toBeOnTheScreen();
});

it('does not ask for a first report while one waits for a check', async () => {
  await renderApp({
    records: { reports: [buildReport({ status: 'needs_review' })] },
  });
  expect(
    screen.getByRole('heading', { name: 'Have more reports?' }),
  ).toBeOnTheScreen();
});
