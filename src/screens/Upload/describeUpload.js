import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Copy from 'lucide-react-native/icons/copy';
import ImageOff from 'lucide-react-native/icons/image-off';
import Lock from 'lucide-react-native/icons/lock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ScanText from 'lucide-react-native/icons/scan-text';
import { getErrorText } from '../../api/errors';
import { getFailureKey, isTransientFailure } from '../Reports/reportStatus';

// Sending the same files again cannot change these outcomes.
const FINAL_ERROR_CODES = [
  'import_failed',
  'file_missing',
  'file_too_large',
  'report_too_large',
  'too_many_pages',
  'not_found',
];

/**
 * @typedef {object} UploadDescription
 * @property {Function} icon
 * @property {string} tone
 * @property {string} text
 * @property {number} [progress]
 * @property {'open' | 'review' | 'view' | 'resend' | 'retry' | 'retake' | 'fix' | 'unlock'} [action]
 * @property {'cancel' | 'remove'} [dismissal]
 */

function describeWaiting(t, upload, isOnline) {
  const waitingKey = upload.errorCode
    ? 'status.waitingForServer'
    : 'reports:pending.queued';
  return {
    icon: Clock,
    tone: 'neutral',
    text: t(isOnline ? waitingKey : 'status.waitingForConnection'),
    dismissal: 'cancel',
  };
}

function describeLocalUpload(t, upload, isOnline) {
  switch (upload.status) {
    case 'uploading':
      return {
        icon: CloudUpload,
        tone: 'primary',
        text: t('status.uploading'),
        progress: upload.progress,
        dismissal: 'cancel',
      };
    case 'failed':
      return {
        icon: CircleAlert,
        tone: 'outside',
        text: getErrorText(t, { code: upload.errorCode }),
        action: FINAL_ERROR_CODES.includes(upload.errorCode)
          ? undefined
          : 'resend',
        dismissal: 'remove',
      };
    default:
      return describeWaiting(t, upload, isOnline);
  }
}

function describeFailedReport(t, upload, report) {
  const text = t(`${getFailureKey(report)}.title`);
  if (report.errorCode === 'quota') {
    return { icon: Lock, tone: 'neutral', text, action: 'unlock' };
  }
  if (isTransientFailure(report)) {
    return { icon: CircleAlert, tone: 'outside', text, action: 'retry' };
  }
  return upload.source === 'pdf'
    ? { icon: CircleAlert, tone: 'outside', text, action: 'fix' }
    : { icon: ImageOff, tone: 'outside', text, action: 'retake' };
}

function describeAnalysis(t, { pageCount, readPageCount }) {
  const pageNumber = Math.min(readPageCount + 1, pageCount);
  return {
    icon: ScanText,
    tone: 'primary',
    text:
      pageCount > 1
        ? t('reports:pending.reading', { page: pageNumber, pageCount })
        : t('status.reading'),
    // The page being read counts as half done.
    progress: Math.max(pageNumber - 0.5, 0) / Math.max(pageCount, 1),
  };
}

function describeReview(t, report) {
  const count = report.values.filter(value => value.reviewReason).length;
  const text =
    count > 0 ? t('status.valuesToCheck', { count }) : t('status.needsCheck');
  return { icon: PencilLine, tone: 'discuss', text, action: 'review' };
}

function describeReport(t, upload, report) {
  switch (report.status) {
    case 'queued':
      return {
        icon: Clock,
        tone: 'neutral',
        text: t('reports:pending.queued'),
        dismissal: 'cancel',
      };
    case 'analysing':
      return describeAnalysis(t, report);
    case 'needs_review':
      return describeReview(t, report);
    case 'failed':
      return describeFailedReport(t, upload, report);
    default:
      return report.duplicateOfId
        ? {
            icon: Copy,
            tone: 'neutral',
            text: t('status.sameResults'),
            action: 'view',
          }
        : {
            icon: Check,
            tone: 'inRange',
            text: t('status.ready', { count: report.values.length }),
            action: 'open',
          };
  }
}

/** @returns {UploadDescription} */
export function describeUpload(t, upload, report, isOnline) {
  if (upload.status === 'duplicate') {
    return {
      icon: Copy,
      tone: 'neutral',
      text: t('status.duplicate'),
      action: report && 'view',
    };
  }
  return report
    ? describeReport(t, upload, report)
    : describeLocalUpload(t, upload, isOnline);
}

export function getUploadName(t, { name, source, files }) {
  if (name) {
    return name;
  }
  return files.length > 1
    ? t(`names.${source}Pages`, { count: files.length })
    : t(`names.${source}`);
}
