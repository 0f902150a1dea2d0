import Check from 'lucide-react-native/icons/check';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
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
import { useScrollRequest } from './useScrollRequest';

/**
 * The virtualised rows of the editor. `editor` comes from `useRowEditing`. The form holds the
 * typed text of unmounted rows, and FlatList keeps the focused row mounted.
 */
export default function RowList({ report, editor, isGrouped, header, footer }) {
  const { tw } = useTheme();
  const { t } = useTranslation('review');
  const [isGroupOpen, setIsGroupOpen] = useState(false);
  const { rows, openIndex, scrollRequest } = editor;
  const items = buildListItems({ rows, openIndex, isGrouped, isGroupOpen });
  const openPosition = items.findIndex(item => item.isOpen);
  const scrollProps = useScrollRequest(scrollRequest, openPosition);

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
      {...scrollProps}
      data={items}
      renderItem={renderItem}
      refreshControl={undefined}
      // Clipping detaches a focused input on Android.
      removeClippedSubviews={false}
      header={<View style={tw`gap-3 pb-3`}>{header}</View>}
      footer={<View style={tw`gap-3`}>{footer}</View>}
    />
  );
}
