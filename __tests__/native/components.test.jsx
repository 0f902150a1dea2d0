import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import Pdf from 'react-native-pdf';
import { CameraView } from '../../src/native/CameraView';
import { DatePicker } from '../../src/native/DatePicker';
import { PdfView } from '../../src/native/PdfView';

const mockCapture = jest.fn();

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('react-native-pdf', () => jest.fn(() => null));
jest.mock('react-native-camera-kit', () => ({
  CameraType: { Back: 'back' },
  Camera: ({ ref }) => {
    ref.current = { capture: mockCapture };
    return null;
  },
}));

describe('DatePicker', () => {
  const value = new Date(2026, 5, 9);
  const onChange = jest.fn();
  const onClose = jest.fn();

  function renderPicker() {
    render(<DatePicker value={value} onChange={onChange} onClose={onClose} />);
    return DateTimePicker.mock.lastCall[0];
  }

  it('passes the chosen date without the event', () => {
    renderPicker().onValueChange({ nativeEvent: {} }, value);
    expect(onChange).toHaveBeenCalledWith(value);
  });

  it('closes after a choice on Android only', () => {
    renderPicker().onValueChange({ nativeEvent: {} }, value);
    expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  it('keeps its callbacks across renders, since new ones reset the Android dialog', () => {
    const createPicker = () => (
      <DatePicker value={value} onChange={() => {}} onClose={() => {}} />
    );
    render(createPicker()).rerender(createPicker());
    const [[first], [second]] = DateTimePicker.mock.calls;
    expect(second.onValueChange).toBe(first.onValueChange);
    expect(second.onDismiss).toBe(first.onDismiss);
  });

  it('closes when dismissed', () => {
    renderPicker().onDismiss();
    expect(onClose).toHaveBeenCalled();
  });
});

describe('CameraView', () => {
  function renderCamera() {
    const ref = createRef();
    render(<CameraView ref={ref} isTorchOn={false} />);
    return ref.current;
  }

  it('returns a capture as a picked file', async () => {
    mockCapture.mockResolvedValue({ uri: 'file:///a.jpg', name: 'a.jpg' });
    expect(await renderCamera().capture()).toEqual({
      uri: 'file:///a.jpg',
      name: null,
      mediaType: 'image/jpeg',
    });
  });

  it('rejects when the capture fails', async () => {
    mockCapture.mockRejectedValue(new Error('E_CAPTURE_FAILED'));
    await expect(renderCamera().capture()).rejects.toThrow('E_CAPTURE_FAILED');
  });
});

describe('PdfView', () => {
  it('reports a file that cannot be rendered', () => {
    const onError = jest.fn();
    render(<PdfView uri="file:///a.pdf" onError={onError} />);
    Pdf.mock.lastCall[0].onError(new Error('Load pdf failed.'));
    expect(onError).toHaveBeenCalled();
  });
});
