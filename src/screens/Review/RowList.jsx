import Check from 'lucide-react-native/icons/check';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CardRow from '../../components/CardRow';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import ScreenList from '../../components/ScreenList';
import { useTheme } from '../../context/ThemeContext';
import CollapsedRow from './CollapsedRow';
import { buildListItems, CLEAR_GROUP_KEY } from './listItems';
import RowEditor from './RowEditor';

// Lets the opened row be measured before the list scrolls to it.
const SCROLL_DELAY_MS = 100;
// In screens. `scrollToIndex` is exact only for a rendered row, and a save scrolls to any invalid row.
const EDITOR_WINDOW_SIZE = 21;

/** The virtualised rows of the editor. `editor` comes from `useRowEditing`. */
export default function RowList({ report, editor, isGrouped, header, footer }) {
  const { tw } = useTheme();
  const { t } = useTranslation('review');
  const listRef = useRef(null);
  const [isGroupOpen, setIsGroupOpen] = useState(false);
  const { rows, openIndex, scrollRequest } = editor;
  const items = buildListItems({ rows, openIndex, isGrouped, isGroupOpen });
  const openPosition = items.findIndex(item => item.isOpen);

  useEffect(() => {
    if (!scrollRequest) {
      return undefined;
    }
    const timer = setTimeout(() => {
      if (scrollRequest.target === 'top') {
        listRef.current.scrollToOffset({ offset: 0 });
      } else if (openPosition !== -1) {
        listRef.current.scrollToIndex({ index: openPosition, viewOffset: 4 });
      }
    }, SCROLL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [scrollRequest, openPosition]);

  const renderClosedItem = ({ key, index, rowCount }) =>
    key === CLEAR_GROUP_KEY ? (
      <ListRow
        icon={Check}
        tone="inRange"
        title={t('clear.title', { count: rowCount })}
        subtitle={t(isGroupOpen ? 'clear.hide' : 'clear.show')}
        trailing={
          isGroupOpen ? <Icon icon={ChevronUp} color="muted" /> : undefined
        }
        aria-expanded={isGroupOpen}
        onPress={() => setIsGroupOpen(!isGroupOpen)}
      />
    ) : (
      <CollapsedRow
        index={index}
        isUnchecked={editor.uncheckedIndexes.includes(index)}
        onOpen={() => editor.openRow(index)}
      />
    );

  const renderItem = ({ item }) => (
    <View style={(item.isOpen || item.isLast) && tw`pb-3`}>
      {item.isOpen ? (
        <RowEditor
          report={report}
          index={item.index}
          onRemove={() => editor.removeRow(item.index)}
        />
      ) : (
        <CardRow isFirst={item.isFirst} isLast={item.isLast}>
          {renderClosedItem(item)}
        </CardRow>
      )}
    </View>
  );

  return (
    <ScreenList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      refreshControl={undefined}
      windowSize={EDITOR_WINDOW_SIZE}
      // Clipping detaches a focused input on Android.
      removeClippedSubviews={false}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listRef.current.scrollToOffset({ offset: index * averageItemLength })
      }
      ListHeaderComponent={<View style={tw`gap-3 pb-3`}>{header}</View>}
      ListFooterComponent={<View style={tw`gap-3`}>{footer}</View>}
    />
  );
}
