import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  PanResponder,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import Text from './Text';

const ANIMATION_MS = 220;
const DISMISS_DRAG_DISTANCE = 32;

/**
 * A bottom sheet, and the only user of react-native-modal. iOS presents one modal at a
 * time, so open a following sheet or system dialog from `onHidden`.
 */
export default function Sheet({
  isVisible,
  title,
  description,
  onClose,
  onHidden,
  children,
}) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  const dragResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderRelease: (_event, { dy }) =>
          dy > DISMISS_DRAG_DISTANCE && onClose(),
      }),
    [onClose],
  );

  return (
    <Modal
      isVisible={isVisible}
      statusBarTranslucent
      navigationBarTranslucent
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={ANIMATION_MS}
      animationOutTiming={ANIMATION_MS}
      backdropOpacity={0.45}
      backdropTransitionInTiming={ANIMATION_MS}
      backdropTransitionOutTiming={ANIMATION_MS}
      customBackdrop={
        <Pressable
          role="button"
          aria-label={t('close')}
          onPress={onClose}
          style={tw`flex-1 bg-backdrop`}
        />
      }
      onBackButtonPress={onClose}
      onModalHide={onHidden}
      style={tw`m-0`}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={tw`flex-1 justify-end`}
      >
        <View
          onAccessibilityEscape={onClose}
          style={tw.style(
            'w-full max-w-xl shrink self-center rounded-t-3xl bg-card',
            {
              marginTop: insets.top + 24,
            },
          )}
        >
          <View
            style={tw`items-center pb-4 pt-2.5`}
            {...dragResponder.panHandlers}
          >
            <View style={tw`h-1 w-12 rounded-full bg-line`} />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={tw.style('gap-3 px-6', {
              paddingBottom: insets.bottom + 16,
            })}
          >
            {title ? (
              <Text role="heading" variant="heading">
                {title}
              </Text>
            ) : null}
            {description ? (
              <Text color="muted" style={tw`-mt-1.5`}>
                {description}
              </Text>
            ) : null}
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
