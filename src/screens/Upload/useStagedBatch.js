import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useQueueUploads } from './useQueueUploads';

/**
 * For a screen that holds picked files until the user submits them. On leaving, every file
 * that was ever in `files` and was not submitted is discarded. `files` must be memoized.
 */
export function useStagedBatch(files) {
  const navigation = useNavigation();
  const { files: fileStore } = useServices();
  const queueBatch = useQueueUploads();
  const stagedUris = useRef(new Set()).current;
  const [status, setStatus] = useState('editing');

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
    if (status === 'submitted') {
      navigation.popTo('AddReport', { replacedReportId: undefined });
    }
  }, [navigation, status]);

  async function submit(batch) {
    // The import outlives this screen if the user leaves during it.
    batch.reports.flat().forEach(file => stagedUris.delete(file.uri));
    setStatus('submitting');
    await queueBatch(batch);
    setStatus('submitted');
  }

  return { submit, isSubmitting: status !== 'editing' };
}
