import { AccessibilityInfo } from 'react-native';

export const screenReader = {
  /**
   * Calls `listener` with whether VoiceOver or TalkBack is on, and then on every change.
   *
   * @param {(isEnabled: boolean) => void} listener
   * @returns {() => void} Unsubscribes.
   */
  subscribe(listener) {
    AccessibilityInfo.isScreenReaderEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      listener,
    );
    return () => subscription.remove();
  },
};
