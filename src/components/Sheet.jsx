import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  PanResponder,
  Platform,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { useTheme } from '../context/ThemeContext';
import { modalDismissed, modalPresented } from '../store/device';
import ScreenList from './ScreenList';
import Text from './Text';

const ANIMATION_MS = 220;
const DISMISS_DRAG_DISTANCE = 32;
// `onModalHide` precedes the native dismissal, which only iOS reports.
const HIDDEN_EVENT = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

/** Counts the sheet as a modal from `isVisible` until the returned function is called. */
function useModalCount(isVisible) {
  const dispatch = useDispatch();
  const [isPresented, setIsPresented] = useState(false);
  if (isVisible && !isPresented) {
    setIsPresented(true);
  }

  useEffect(() => {
    if (!isPresented) {
      return undefined;
    }
    dispatch(modalPresented());
    return () => dispatch(modalDismissed());
  }, [dispatch, isPresented]);

  return () => setIsPresented(false);
}

function SheetContent({ title, description, list, children }) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const padding = tw.style('px-6', { paddingBottom: insets.bottom + 16 });
  const heading = (
    <>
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
    </>
  );

  return list ? (
    <ScreenList
      {...list}
      header={<View style={tw`gap-3 pb-3`}>{heading}</View>}
      footer={<View style={tw`gap-3 pt-3`}>{children}</View>}
      refreshControl={undefined}
      alwaysBounceVertical={false}
      contentContainerStyle={padding}
    />
  ) : (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[tw`gap-3`, padding]}
    >
      {heading}
      {children}
    </ScrollView>
  );
}

/**
 * A bottom sheet, and the only user of react-native-modal. iOS presents one modal at a
 * time, so open a following sheet or system dialog from `onHidden`. `list` holds the `data` and
 * `renderItem` of virtualised rows, which precede `children`.
 */
export default function Sheet({
  isVisible,
  title,
  description,
  list,
  onClose,
  onHidden,
  children,
}) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  const markDismissed = useModalCount(isVisible);
  const handleHidden = () => {
    markDismissed();
    onHidden?.();
  };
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
      {...{ [HIDDEN_EVENT]: handleHidden }}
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
          <SheetContent title={title} description={description} list={list}>
            {children}
          </SheetContent>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
