import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { queueUploads } from '../../store/uploads/importUploads';
import { useCaptureCount } from './useCaptureCount';

/**
 * For a screen that holds picked files until the user submits them. On leaving, every file
 * that was ever in `files` and was not submitted is discarded. `files` must be memoized.
 */
export function useStagedBatch(files) {
  const navigation = useNavigation();
  const { files: fileStore } = useServices();
  const dispatch = useDispatch();
  const stagedUris = useRef(new Set()).current;
  const [isSubmitted, setIsSubmitted] = useState(false);
  useCaptureCount(!isSubmitted);

  useEffect(
    () => files.forEach(file => stagedUris.add(file.uri)),
    [files, stagedUris],
  );

  useEffect(
    () => () => {
      Promise.allSettled([...stagedUris].map(uri => fileStore.discard(uri)));
    },
    [fileStore, stagedUris],
  );

  useEffect(() => {
    if (isSubmitted) {
      navigation.popTo('AddReport', { replacedReportId: undefined });
    }
  }, [navigation, isSubmitted]);

  function submit(batch) {
    batch.reports.flat().forEach(file => stagedUris.delete(file.uri));
    dispatch(queueUploads(batch));
    setIsSubmitted(true);
  }

  return { submit, isSubmitted };
}
