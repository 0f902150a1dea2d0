import { AccessibilityInfo } from 'react-native';
import { screenReader } from '../../src/native/screenReader';

it('reports a screen reader that is already on', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);

  const isEnabled = await new Promise(screenReader.subscribe);

  expect(isEnabled).toBe(true);
});

it('reports changes', () => {
  const listener = jest.fn();

  screenReader.subscribe(listener);

  expect(AccessibilityInfo.addEventListener).toHaveBeenLastCalledWith(
    'screenReaderChanged',
    listener,
  );
});
