import { useCallback, useMemo } from 'react';
import { FlatList } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useListWindow } from '../hooks/useListWindow';
import { useRefreshControl } from '../hooks/useRefreshControl';

/** The index of `data[0]` for `scrollToIndex`. */
export const FIRST_ROW_INDEX = 1;
const HEADER_CELL = { key: 'header' };

const getItemKey = item => item.key ?? item.id;

/**
 * A virtualised list with the screen padding and pull to refresh. `header` and `footer` stay
 * mounted, and `emptyState` stands in for an empty `data`.
 */
export default function ScreenList({
  data,
  renderItem,
  keyExtractor = getItemKey,
  header = null,
  emptyState,
  footer,
  initialRowCount,
  ...listProps
}) {
  const { tw } = useTheme();
  const refreshControl = useRefreshControl();
  const windowProps = useListWindow(initialRowCount);

  // The header is a cell: while a ListHeaderComponent fills the window, FlatList renders every row.
  const cells = useMemo(() => [HEADER_CELL, ...data], [data]);
  const renderCell = useCallback(
    ({ item, index }) =>
      item === HEADER_CELL
        ? header
        : renderItem({ item, index: index - FIRST_ROW_INDEX }),
    [header, renderItem],
  );

  return (
    <FlatList
      data={cells}
      renderItem={renderCell}
      keyExtractor={item =>
        item === HEADER_CELL ? item.key : keyExtractor(item)
      }
      keyboardShouldPersistTaps="handled"
      {...windowProps}
      refreshControl={refreshControl}
      contentContainerStyle={tw`grow px-4 pb-4 pt-1`}
      ListFooterComponentStyle={tw`grow`}
      ListFooterComponent={
        <>
          {data.length === 0 && emptyState}
          {footer}
        </>
      }
      {...listProps}
    />
  );
}
