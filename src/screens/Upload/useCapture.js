import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { presentSystemModal } from '../../store/device';
import { selectIsSignedIn } from '../../store/session/slice';
import { queueUploads } from '../../store/uploads/importUploads';
import {
  MAX_BATCH_FILE_COUNT,
  MAX_PAGE_COUNT,
} from '../../store/uploads/limits';
import { useCaptureCount } from './useCaptureCount';

/** The three ways to add reports. `problem` names what stopped the last one. */
export function useCapture(replacedReportId) {
  const navigation = useNavigation();
  const { files: fileStore, permissions, pickers, scanner } = useServices();
  const dispatch = useDispatch();
  const store = useStore();
  const [problem, setProblem] = useState(null);
  const [isBusy, setIsBusy] = useState(false);
  useCaptureCount(isBusy);

  function queueReports(batch) {
    dispatch(queueUploads(batch));
    navigation.setParams({ replacedReportId: undefined });
  }

  const discardFiles = files =>
    Promise.allSettled(files.map(file => fileStore.discard(file.uri)));

  /** Files that arrive after their session has ended would pass to the next account. */
  async function discardIfSignedOut(pickResult) {
    if (selectIsSignedIn(store.getState())) {
      return pickResult;
    }
    await discardFiles(pickResult.files);
    return { status: 'cancelled', files: [] };
  }

  /** Resolves with the picked files, or with none after a cancellation or a problem. */
  async function acceptPick(pickResult) {
    const { status, files } = await discardIfSignedOut(pickResult);
    if (status === 'denied') {
      setProblem('libraryDenied');
    }
    if (files.length > MAX_BATCH_FILE_COUNT) {
      setProblem('tooManyFiles');
      await discardFiles(files);
      return [];
    }
    return files;
  }

  async function scan(reportId) {
    const permission = await permissions.requestCamera();
    if (permission !== 'granted') {
      setProblem(
        permission === 'unavailable' ? 'cameraUnavailable' : 'cameraDenied',
      );
      return;
    }
    const { status, files } = await discardIfSignedOut(
      await scanner.scanPages(MAX_PAGE_COUNT),
    );
    if (status === 'unavailable') {
      navigation.navigate('Camera', { replacedReportId: reportId });
    } else if (status === 'picked') {
      queueReports({
        source: 'scan',
        reports: [files],
        replacedReportId: reportId,
      });
    }
  }

  async function pickPhotos() {
    const files = await acceptPick(
      await pickers.pickPhotos(MAX_BATCH_FILE_COUNT),
    );
    // The photos of a retake are the pages of one report.
    if (files.length > 1 && !replacedReportId) {
      navigation.navigate('GroupPages', { files });
    } else if (files.length > 0) {
      queueReports({
        source: 'photo',
        reports: [files],
        replacedReportId,
      });
    }
  }

  async function pickPdfs() {
    const files = await acceptPick(await pickers.pickPdfs());
    if (files.length > 0) {
      queueReports({
        source: 'pdf',
        reports: files.map(file => [file]),
        replacedReportId,
      });
    }
  }

  async function runCapture(capture) {
    setProblem(null);
    setIsBusy(true);
    try {
      await dispatch(presentSystemModal(capture));
    } catch {
      setProblem('captureFailed');
    }
    setIsBusy(false);
  }

  return {
    problem,
    isBusy,
    scan: reportId => runCapture(() => scan(reportId)),
    pickPhotos: () => runCapture(pickPhotos),
    pickPdfs: () => runCapture(pickPdfs),
  };
}
