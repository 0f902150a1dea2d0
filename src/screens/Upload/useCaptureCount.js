import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { captureEnded, captureStarted } from '../../store/device';

/** Counts the screen as a capture while `isCapturing`, which defers the expiry of the session. */
export function useCaptureCount(isCapturing) {
  const dispatch = useDispatch();

  useEffect(() => {
    if (!isCapturing) {
      return undefined;
    }
    dispatch(captureStarted());
    return () => dispatch(captureEnded());
  }, [dispatch, isCapturing]);
}
