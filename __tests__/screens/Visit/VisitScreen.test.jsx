import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildFerritinReports, buildSummary } from '../../support/history';
import { renderApp, settleApp } from '../../support/renderApp';

const CAUSE = 'What could explain that?';
const RETEST = 'When should I retest?';

const getButton = name => screen.getByRole('button', { name });

async function renderVisit(route = 'Visit') {
  const reports = buildFerritinReports();
  const summaries = [
    buildSummary(reports, { doctorQuestions: [CAUSE, RETEST] }),
  ];
  const context = await renderApp({ route, records: { reports, summaries } });
  const savePlan = context.server.on(
    'PUT /profiles/:id/visit',
    ({ params, body }) =>
      context.server.putRecord('visitPlans', { id: params.id, ...body }),
  );
  const press = async name => {
    await context.user.press(getButton(name));
    await settleApp();
  };
  const getSavedQuestions = () => savePlan.mock.lastCall[0].body.questions;
  return { ...context, press, getSavedQuestions };
}

it('opens from Home with the questions that the results suggest', async () => {
  const { press } = await renderVisit('HomeTab');
  await press('Prepare a visit');
  expect(getButton(`Edit: ${CAUSE}`)).toBeOnTheScreen();
});

it('adds a question at the end', async () => {
  const { press, getSavedQuestions } = await renderVisit();
  await press('Add a question');
  fireEvent.changeText(screen.getByLabelText('Question'), ' May I run? ');
  await press('Save');
  expect(getSavedQuestions()).toEqual([CAUSE, RETEST, 'May I run?']);
});

it('refuses an empty question', async () => {
  const { press } = await renderVisit();
  await press('Add a question');
  await press('Save');
  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
});

it('edits a question in place', async () => {
  const { press, getSavedQuestions } = await renderVisit();
  await press(`Edit: ${CAUSE}`);
  fireEvent.changeText(screen.getByLabelText('Question'), 'Why is it low?');
  await press('Save');
  expect(getSavedQuestions()).toEqual(['Why is it low?', RETEST]);
});

it('moves a question to the top', async () => {
  const { press, getSavedQuestions } = await renderVisit();
  await press(`Edit: ${RETEST}`);
  await press('Ask first');
  expect(getSavedQuestions()).toEqual([RETEST, CAUSE]);
});

it('offers a removed suggestion again, also offline', async () => {
  const { press, services } = await renderVisit();
  act(() => services.network.setOnline(false));
  await press(`Edit: ${CAUSE}`);
  await press('Remove');
  expect(getButton(`Add: ${CAUSE}`)).toBeOnTheScreen();
});

it('shares a fresh PDF in the chosen language', async () => {
  const { user, press, services } = await renderVisit();
  await user.press(screen.getByRole('radio', { name: 'Deutsch' }));
  await press('Share PDF');
  expect(services.files.download).toHaveBeenCalledWith(
    expect.stringContaining('/visit/pdf?language=de'),
    expect.objectContaining({ reload: true }),
  );
  expect(services.share.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/\.pdf$/),
    'application/pdf',
  );
});

it('says why the PDF could not be fetched', async () => {
  const { press, services } = await renderVisit();
  services.files.download.mockRejectedValue(new Error('connection reset'));
  await press('Share PDF');
  expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen();
});

it('disables the PDF while offline', async () => {
  const { services } = await renderVisit();
  act(() => services.network.setOnline(false));
  expect(getButton('Share PDF')).toBeDisabled();
});
