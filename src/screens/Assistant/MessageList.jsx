import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useTheme } from '../../context/ThemeContext';
import { useListWindow } from '../../hooks/useListWindow';
import {
  selectChatMessages,
  selectUnsentMessages,
} from '../../store/assistant/selectors';
import AnswerBubble from './AnswerBubble';
import ChatIntro from './ChatIntro';
import DayLabel, { getMessageDay } from './DayLabel';
import QuestionBubble from './QuestionBubble';
import UnsentMessage from './UnsentMessage';

export default function MessageList() {
  const { tw } = useTheme();
  const listRef = useRef(null);
  const windowProps = useListWindow();
  const [listHeight, setListHeight] = useState(Infinity);
  const [newestHeight, setNewestHeight] = useState(0);
  // Held here, because a row loses its state when it scrolls off screen.
  const [expandedIds, setExpandedIds] = useState([]);
  const expandAnswer = useCallback(
    id => setExpandedIds(ids => [...ids, id]),
    [],
  );
  const messages = useSelector(selectChatMessages);
  const unsentMessages = useSelector(selectUnsentMessages);
  const items = useMemo(
    () => [...[...unsentMessages].reverse(), ...messages],
    [messages, unsentMessages],
  );
  const newestId = items[0]?.id;

  // An answer taller than the list is shown from its first line.
  useEffect(() => {
    const offset = Math.max(0, newestHeight - listHeight);
    listRef.current?.scrollToOffset({ offset });
  }, [listHeight, newestHeight, newestId]);

  const renderMessage = (item, index) => {
    if (index < unsentMessages.length) {
      return <UnsentMessage message={item} isNewest={index === 0} />;
    }
    if (item.role === 'assistant') {
      return (
        <AnswerBubble
          message={item}
          isExpanded={expandedIds.includes(item.id)}
          onExpand={expandAnswer}
        />
      );
    }
    const olderMessage = items[index + 1];
    const startsDay =
      !olderMessage || getMessageDay(olderMessage) !== getMessageDay(item);
    return (
      <View style={tw`gap-3`}>
        {startsDay && <DayLabel day={getMessageDay(item)} />}
        <QuestionBubble text={item.text} />
      </View>
    );
  };

  const renderItem = ({ item, index }) => (
    <View
      testID="list-row"
      style={tw`py-1.5`}
      onLayout={({ nativeEvent: { layout } }) =>
        index === 0 && setNewestHeight(layout.height)
      }
    >
      {renderMessage(item, index)}
    </View>
  );

  if (items.length === 0) {
    return <ChatIntro />;
  }
  return (
    <FlatList
      ref={listRef}
      inverted
      {...windowProps}
      data={items}
      renderItem={renderItem}
      onLayout={({ nativeEvent: { layout } }) => setListHeight(layout.height)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`grow justify-end px-4`}
    />
  );
}
