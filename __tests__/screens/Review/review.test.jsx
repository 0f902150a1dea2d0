import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildAccount,
  buildReport,
  buildValue,
  PROFILE,
  SECOND_PROFILE,
} from '../../support/fixtures';
import { NETWORK_FAILURE } from '../../support/createTestServer';
import { pressButton } from '../../support/press';
import { renderApp, settleApp } from '../../support/renderApp';

const POTASSIUM = buildValue({
  displayName: 'Potassium',
  value: '43',
  unit: 'mmol/L',
  refLow: '3.5',
  refHigh: '5.1',
  reviewReason: 'decimal_point',
});
const VITAMIN_B12 = buildValue({
  displayName: 'Vitamin B12',
  reviewReason: 'uncertain_unit',
});
const FERRITIN = buildValue();

async function renderReview(fields, { otherReports = [], account } = {}) {
  const report = buildReport({
    status: 'needs_review',
    values: [FERRITIN, POTASSIUM],
    ...fields,
  });
  const records = { reports: [report, ...otherReports] };
  const context = await renderApp({
    route: 'Review',
    params: { reportId: report.id },
    records,
    account,
  });
  const saveResults = context.server.on('PUT /reports/:id/results', () =>
    context.server.putRecord('reports', {
      ...report,
      status: 'ready',
      values: [FERRITIN],
    }),
  );
  const press = async name => {
    await context.user.press(screen.getByRole('button', { name }));
    await settleApp();
  };
  const fill = (label, text) =>
    context.user.paste(screen.getByLabelText(label), text);
  const getSavedValues = () => saveResults.mock.lastCall[0].body.values;
  return { ...context, report, saveResults, press, fill, getSavedValues };
}

it('opens the first uncertain row with its reason and its crop', async () => {
  const { services, report } = await renderReview();

  expect(screen.getByText('Check the decimal point')).toBeOnTheScreen();
  expect(screen.getByLabelText('Value')).toHaveDisplayValue('43');
  expect(services.files.download.mock.lastCall[0]).toContain(
    `/reports/${report.id}/values/${POTASSIUM.id}/crop`,
  );
});

it('saves a correction with every other row, in the printed order', async () => {
  const { fill, press, getSavedValues } = await renderReview();

  await fill('Value', '4,3');
  await press('Confirm values');

  expect(getSavedValues()).toMatchObject([
    { id: FERRITIN.id, value: '42' },
    { id: POTASSIUM.id, value: '4.3' },
  ]);
});

it('opens the report after confirming', async () => {
  const { fill, press } = await renderReview();

  await fill('Value', '4.3');
  await press('Confirm values');

  expect(
    screen.getByRole('heading', { name: '12 December 2026' }),
  ).toBeOnTheScreen();
});

it('offers to confirm only after every uncertain row was shown', async () => {
  const { press } = await renderReview({ values: [POTASSIUM, VITAMIN_B12] });
  expect(screen.queryByRole('button', { name: 'Confirm values' })).toBeNull();

  await press('Next value to check');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Vitamin B12');
  expect(
    screen.getByRole('button', { name: 'Confirm values' }),
  ).toBeOnTheScreen();
});

it('reopens a closed row that is invalid', async () => {
  const { fill, press, saveResults } = await renderReview({
    values: [POTASSIUM, VITAMIN_B12],
  });
  await fill('Value', '4..3');
  await press('Next value to check');

  await press('Confirm values');

  expect(screen.getByLabelText('Value')).toHaveDisplayValue('4..3');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number.');
  expect(saveResults).not.toHaveBeenCalled();
});

it('omits a row that was left out', async () => {
  const { press, getSavedValues } = await renderReview();

  await press('Leave this value out');
  await press('Confirm values');

  expect(getSavedValues()).toMatchObject([{ id: FERRITIN.id }]);
});

it('restores a row that was left out', async () => {
  const { press, getSavedValues } = await renderReview();
  await press('Leave this value out');

  await press(/Undo/);
  await press('Confirm values');

  expect(getSavedValues()).toHaveLength(2);
});

it('adds a row whose name comes from the catalog', async () => {
  const { server, fill, press, getSavedValues } = await renderReview();
  server.on('GET /analytes', () => [
    { code: 'sodium', displayName: 'Sodium', unit: 'mmol/L' },
  ]);

  await press('Add a missing value');
  await fill('Name', 'sod');
  await screen.findByRole('button', { name: 'Sodium' });
  await press('Sodium');
  await fill('Value', '140');
  await press('Confirm values');

  expect(getSavedValues()[2]).toMatchObject({
    id: null,
    name: 'Sodium',
    analyteCode: 'sodium',
    value: '140',
  });
});

it('does not drop an unread line without a decision', async () => {
  const { press, saveResults } = await renderReview({
    values: [FERRITIN],
    unreadLines: [{ text: 'TSH 2?1' }],
  });

  await press('Confirm values');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter the value, or leave this row out.',
  );
  expect(saveResults).not.toHaveBeenCalled();
});

it('requires a missing date', async () => {
  const { press, saveResults } = await renderReview({
    labDate: null,
    reviewReasons: ['missing_date'],
  });

  await press('Confirm values');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a date.');
  expect(saveResults).not.toHaveBeenCalled();
});

it('keeps the corrections when saving fails', async () => {
  const { server, fill, press } = await renderReview();
  await fill('Value', '4.3');
  server.isReachable = false;

  await press('Confirm values');

  expect(screen.getByRole('alert')).toHaveTextContent(/can’t be reached/);
  expect(screen.getByLabelText('Value')).toHaveDisplayValue('4.3');
});

it('asks before discarding corrections', async () => {
  const { fill, press } = await renderReview();
  await fill('Value', '4.3');

  await press('Back');

  expect(
    screen.getByRole('heading', { name: 'Discard your changes?' }),
  ).toBeOnTheScreen();
});

it('continues with the next report that needs review', async () => {
  const nextReport = buildReport({
    status: 'needs_review',
    values: [VITAMIN_B12],
  });
  const { press } = await renderReview({}, { otherReports: [nextReport] });

  await press('Confirm and check the next report');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Vitamin B12');
});

it('words the critical notice of an uncertain row conditionally', async () => {
  await renderReview({
    labDate: null,
    values: [{ ...POTASSIUM, notice: 'critical' }],
  });

  expect(screen.getByRole('alert')).toHaveTextContent(
    /If this number is right.*today/,
  );
});

it('words the notice of several uncertain rows in the plural', async () => {
  await renderReview({
    labDate: null,
    values: [POTASSIUM, VITAMIN_B12].map(value => ({
      ...value,
      notice: 'critical',
    })),
  });

  expect(screen.getByRole('alert')).toHaveTextContent(
    /If these numbers are right/,
  );
});

it('moves someone else’s report to another profile', async () => {
  const account = buildAccount({ profiles: [PROFILE, SECOND_PROFILE] });
  const { server, report, press } = await renderReview(
    { printedSex: 'male', reviewReasons: ['sex_mismatch'] },
    { account },
  );
  server.on('PATCH /reports/:id', ({ body }) => ({
    ...report,
    ...body,
    reviewReasons: [],
  }));

  await press('Move to another profile');
  await press(/Ivan/);

  expect(screen.queryByText('Is this someone else’s report?')).toBeNull();
  expect(screen.getByText('Ivan')).toBeOnTheScreen();
});

it('corrects a ready report', async () => {
  const { fill, press, getSavedValues } = await renderReview({
    status: 'ready',
    values: [FERRITIN],
  });

  await press(/Ferritin/);
  await fill('Range to', '200');
  await press('Save');

  expect(getSavedValues()).toMatchObject([{ value: '42', refHigh: '200' }]);
});

it('shows an unreadable photo beside the manual entry', async () => {
  await renderReview({
    status: 'failed',
    errorCode: 'unreadable',
    values: [],
    files: [{ mediaType: 'image/jpeg' }],
  });

  expect(screen.getByLabelText('Photo of the report')).toBeOnTheScreen();
  expect(screen.getByLabelText('Value')).toHaveDisplayValue('');
});

it('sends the same entry id again after a lost response', async () => {
  const { server, user } = await renderApp({ route: 'Review' });
  const createReport = server.on('POST /reports/manual');
  createReport.mockRejectedValue(NETWORK_FAILURE);
  await pressButton(user, /Date of the sample/);
  fireEvent(
    screen.getAllByLabelText('Date of the sample').at(-1),
    'change',
    new Date(2025, 5, 9),
  );
  await user.paste(screen.getByLabelText('Name'), 'Ferritin');
  await user.paste(screen.getByLabelText('Value'), '42');

  await pressButton(user, 'Save');
  await pressButton(user, 'Save');

  const [firstId, secondId] = createReport.mock.calls.map(
    ([{ body }]) => body.entryId,
  );
  expect(firstId).toEqual(expect.any(String));
  expect(secondId).toBe(firstId);
});
