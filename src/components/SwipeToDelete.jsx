import Trash from 'lucide-react-native/icons/trash-2';
import { cloneElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../context/ThemeContext';
import Icon from './Icon';
import Text from './Text';

// Under reduced motion the row closes before the release of the swipe is delivered.
const PRESS_DELAY_MS = 100;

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
 * Calls `onDelete`, which should ask for confirmation, when its one child is swiped left.
 * Spread `useDeleteActionProps` on the row for people who cannot swipe.
 */
export default function SwipeToDelete({ onDelete, children }) {
  const { tw } = useTheme();
  const swipeableRef = useRef(null);
  const hasSwiped = useRef(false);
  const { onPress } = children.props;

  // The end of a swipe must not also count as a press on the row.
  const pressProps = onPress && {
    onPress: event => {
      if (!hasSwiped.current) {
        onPress(event);
      }
    },
  };

  const blockPress = () => {
    hasSwiped.current = true;
  };

  const allowPress = () => {
    hasSwiped.current = false;
  };

  const handleOpen = () => {
    swipeableRef.current.close();
    onDelete();
  };

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={blockPress}
      onSwipeableClose={() => setTimeout(allowPress, PRESS_DELAY_MS)}
      onSwipeableWillOpen={handleOpen}
      childrenContainerStyle={tw`bg-card`}
    >
      {cloneElement(children, pressProps)}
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
