import { screen } from '@testing-library/react-native';
import { listBodies, pressButton, setClockToToday } from '../../support/diary';
import { buildReport, buildValue } from '../../support/fixtures';
import { renderApp, settleApp } from '../../support/renderApp';

beforeEach(setClockToToday);

async function renderReport(valueFields, reportFields) {
  const report = buildReport({
    values: [buildValue({ displayName: 'LH', ...valueFields })],
    ...reportFields,
  });
  const app = await renderApp({
    route: 'ReportDetail',
    params: { reportId: report.id },
    records: { reports: [report] },
  });
  const update = app.server.on('PATCH /reports/:id', ({ body }) =>
    app.server.putRecord('reports', { ...report, ...body }),
  );
  return { ...app, update };
}

it('offers to log the period before the test', async () => {
  const { user } = await renderReport({ isCycleDataMissing: true });

  await pressButton(user, 'Log a period');

  expect(
    screen.getByText(/last period before the test on 12 December 2026/),
  ).toBeOnTheScreen();
});

it('sets the phase on the report', async () => {
  const { user, update } = await renderReport({ isCycleDataMissing: true });

  await pressButton(user, 'Set phase');
  await user.press(screen.getByRole('radio', { name: 'Luteal phase' }));
  await settleApp();

  expect(listBodies(update)).toEqual([{ selectedCyclePhase: 'luteal' }]);
});

it('returns a report to the phase from the log', async () => {
  const { user, update } = await renderReport(
    { cyclePhase: 'luteal' },
    { selectedCyclePhase: 'luteal' },
  );

  await pressButton(user, 'Change phase');
  await user.press(screen.getByRole('radio', { name: 'Use my cycle log' }));
  await settleApp();

  expect(listBodies(update)).toEqual([{ selectedCyclePhase: null }]);
});

it('is absent from a report without hormones', async () => {
  await renderReport({ displayName: 'Ferritin' });

  expect(screen.queryByRole('button', { name: /phase/ })).toBeNull();
});
