import { fireEvent, screen } from '@testing-library/react-native';
import { buildReport, buildValue } from '../../support/fixtures';
import { renderApp, settleApp } from '../../support/renderApp';

const LIST_SIZE = { width: 390, height: 600 };
const ROW_HEIGHT = 100;
const ROW_COUNT = 40;
const CONTENT_SIZE = { width: 390, height: ROW_HEIGHT * (ROW_COUNT + 1) };

/** The test renderer has no layout, so this reports one for each mounted cell. */
async function scrollTo(offset) {
  const list = screen.getByTestId('list');
  fireEvent(list, 'layout', { nativeEvent: { layout: LIST_SIZE } });
  fireEvent(list, 'contentSizeChange', CONTENT_SIZE.width, CONTENT_SIZE.height);
  for (const cell of list.findAll(node => node.props.onCellLayout)) {
    const layout = { y: cell.props.index * ROW_HEIGHT, height: ROW_HEIGHT };
    fireEvent(cell.children[0], 'layout', { nativeEvent: { layout } });
  }
  fireEvent.scroll(list, {
    timeStamp: Date.now(),
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: CONTENT_SIZE,
      layoutMeasurement: LIST_SIZE,
    },
  });
  await settleApp();
}

async function editFirstRow() {
  const report = buildReport({
    values: Array.from({ length: ROW_COUNT }, (_, index) =>
      buildValue({ displayName: `Marker ${index}` }),
    ),
  });
  const { user } = await renderApp({
    route: 'Review',
    params: { reportId: report.id },
    records: { reports: [report] },
  });
  await scrollTo(0);
  await user.press(screen.getByRole('button', { name: /Marker 0/ }));
  await settleApp();
  fireEvent.changeText(screen.getByLabelText('Value'), '4,3');
}

it('unmounts an open row that has scrolled off screen', async () => {
  await editFirstRow();

  await scrollTo(2000);

  expect(screen.queryByLabelText('Value')).toBeNull();
});

it('keeps the typed text of a row that was unmounted', async () => {
  await editFirstRow();
  await scrollTo(2000);

  await scrollTo(0);

  expect(screen.getByLabelText('Value')).toHaveDisplayValue('4,3');
});

it('keeps the focused row mounted when it scrolls off screen', async () => {
  await editFirstRow();
  const input = screen.getByLabelText('Value');
  fireEvent(input, 'focusCapture');

  await scrollTo(2000);

  expect(input).toBeOnTheScreen();
});
