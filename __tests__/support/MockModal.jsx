import { useEffectEvent, useLayoutEffect } from 'react';
import { Platform, View } from 'react-native';

/** `count` is the number of modals that the system has presented and not yet dismissed. */
export const presentedModals = { count: 0 };

/** Unlike the preset's mock, it follows iOS, which dismisses a modal asynchronously and then calls `onDismiss`. */
export default function MockModal({ visible, onDismiss, ...viewProps }) {
  const notifyDismissal = useEffectEvent(() => onDismiss?.());

  useLayoutEffect(() => {
    if (!visible) {
      return undefined;
    }
    presentedModals.count += 1;
    return () => {
      if (Platform.OS === 'android') {
        presentedModals.count -= 1;
        return;
      }
      Promise.resolve().then(() => {
        presentedModals.count -= 1;
        notifyDismissal();
      });
    };
  }, [visible]);

  return visible ? <View {...viewProps} /> : null;
}
