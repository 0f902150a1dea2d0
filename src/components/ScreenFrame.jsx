import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import { useRefreshControl } from '../hooks/useRefreshControl';
import RejectedEditsNotice from './RejectedEditsNotice';
import StatusBanner from './StatusBanner';

/**
 * The layout that Screen and TabScreen share. The header is inside the keyboard-avoiding
 * view, so that the view starts at the window's top and needs no offset.
 */
export default function ScreenFrame({
  header,
  footer,
  bottomInset = 0,
  isScrollable = true,
  isRefreshable = false,
  scrollRef,
  children,
}) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={tw`flex-1 bg-background`}
    >
      <View
        style={tw.style('w-full max-w-3xl flex-1 self-center', {
          paddingTop: insets.top,
          paddingBottom: bottomInset,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        })}
      >
        {header}
        <StatusBanner />
        <RejectedEditsNotice />
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            refreshControl={isRefreshable ? refreshControl : undefined}
            contentContainerStyle={tw`grow gap-3 px-4 pb-4 pt-1`}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={tw`flex-1`}>{children}</View>
        )}
        {footer ? <View style={tw`gap-2 px-4 pb-3 pt-2`}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
