/**
 * Props of every virtualised list. It keeps one screen of rows above and one below the
 * visible ones, so that a scroll shows no gap; React Native's default is ten each way.
 */
export const LIST_WINDOW_PROPS = { initialNumToRender: 16, windowSize: 3 };
