import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildReport, buildValue } from '../../support/fixtures';
import { renderApp, settleApp } from '../../support/renderApp';
import { ROW_COUNT, scrollListTo } from '../../support/scrollList';

async function editFirstRow() {
  const report = buildReport({
    values: Array.from({ length: ROW_COUNT }, (_, index) =>
      buildValue({ displayName: `Marker ${index}` }),
    ),
  });
  const { user, services } = await renderApp({
    route: 'Review',
    params: { reportId: report.id },
    records: { reports: [report] },
  });
  await scrollListTo(0);
  await user.press(screen.getByRole('button', { name: /Marker 0/ }));
  await settleApp();
  fireEvent.changeText(screen.getByLabelText('Value'), '4,3');
  return services;
}

it('unmounts an open row that has scrolled off screen', async () => {
  await editFirstRow();

  await scrollListTo(2000);

  expect(screen.queryByLabelText('Value')).toBeNull();
});

it('keeps the typed text of a row that was unmounted', async () => {
  await editFirstRow();
  await scrollListTo(2000);

  await scrollListTo(0);

  expect(screen.getByLabelText('Value')).toHaveDisplayValue('4,3');
});

it('keeps the focused row mounted when it scrolls off screen', async () => {
  await editFirstRow();
  const input = screen.getByLabelText('Value');
  fireEvent(input, 'focusCapture');

  await scrollListTo(2000);

  expect(input).toBeOnTheScreen();
});

it('keeps off-screen rows mounted for a screen reader', async () => {
  const { screenReader } = await editFirstRow();
  const [reportIsEnabled] = screenReader.subscribe.mock.lastCall;
  act(() => reportIsEnabled(true));

  await scrollListTo(2000);

  expect(screen.getByLabelText('Value')).toBeOnTheScreen();
});
