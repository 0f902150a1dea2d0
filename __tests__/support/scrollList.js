import { fireEvent, screen } from '@testing-library/react-native';
import { settleApp } from './renderApp';

const LIST_SIZE = { width: 390, height: 600 };
const ROW_HEIGHT = 100;
export const ROW_COUNT = 40;
const CONTENT_SIZE = { width: 390, height: ROW_HEIGHT * (ROW_COUNT + 1) };

/** The test renderer has no layout, so this reports one for each mounted cell of a list of `ROW_COUNT` rows. */
export async function scrollListTo(offset) {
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
