import Trash from 'lucide-react-native/icons/trash-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../context/ThemeContext';
import Icon from './Icon';
import Text from './Text';

function DeleteAction({ progress }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  // At rest its colour would show through the row's anti-aliased edges.
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: progress.get() > 0 ? 1 : 0,
  }));

  return (
    <Animated.View
      aria-hidden
      style={[
        tw`min-w-24 items-center justify-center gap-0.5 bg-danger px-3`,
        visibilityStyle,
      ]}
    >
      <Icon icon={Trash} color="onDanger" />
      <Text variant="label" color="onDanger">
        {t('delete')}
      </Text>
    </Animated.View>
  );
}

const renderDeleteAction = progress => <DeleteAction progress={progress} />;

/**
 * Calls `onDelete`, which should ask for confirmation, when the row is swiped left.
 * Spread `useDeleteActionProps` on the row for people who cannot swipe.
 */
export default function SwipeToDelete({ onDelete, children }) {
  const { tw } = useTheme();
  const swipeableRef = useRef(null);
  const [isSwiping, setIsSwiping] = useState(false);

  const handleOpen = () => {
    swipeableRef.current.close();
    onDelete();
  };

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={handleOpen}
      childrenContainerStyle={tw`bg-card`}
    >
      {/* The end of a swipe must not count as a press on the row. */}
      <View pointerEvents={isSwiping ? 'none' : 'auto'}>{children}</View>
    </Swipeable>
  );
}

/** Returns props that offer `onDelete` as a long press and as a screen reader action. */
export function useDeleteActionProps(onDelete) {
  const { t } = useTranslation();
  return {
    accessibilityActions: [{ name: 'delete', label: t('delete') }],
    onAccessibilityAction: ({ nativeEvent }) =>
      nativeEvent.actionName === 'delete' && onDelete(),
    onLongPress: onDelete,
  };
}
