import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { getErrorText } from '../../api/errors';
import { api } from '../../api/generated/endpoints';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import ProgressBar from '../../components/ProgressBar';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useFormat } from '../../hooks/useFormat';
import { paywallOpened } from '../../store/billing/slice';
import { selectIsOnline } from '../../store/device';
import { uploadRetried } from '../../store/uploads/slice';
import { cancelUpload } from '../../store/uploads/thunks';
import { describeUpload, getUploadName } from './describeUpload';

function useUploadActions(upload, report, onRetake) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const reportId = report?.id;

  async function sendCommand(endpoint) {
    const { error } = await dispatch(
      endpoint.initiate({ reportId }, { track: false }),
    );
    if (error) {
      showToast(getErrorText(t, error));
    }
  }

  const open = () => navigation.navigate('ReportDetail', { reportId });

  return {
    open,
    fix: open,
    unlock: () => dispatch(paywallOpened('reports')),
    view: () =>
      navigation.navigate('ReportDetail', {
        reportId: report.duplicateOfId ?? reportId,
      }),
    review: () => navigation.navigate('Review', { reportId }),
    retake: () => onRetake(reportId),
    retry: () => sendCommand(api.endpoints.retryReport),
    resend: () => dispatch(uploadRetried(upload.id)),
    dismiss: () =>
      report
        ? sendCommand(api.endpoints.deleteReport)
        : dispatch(cancelUpload(upload.id)),
  };
}

export default function UploadRow({ upload, report, onRetake }) {
  const { tw } = useTheme();
  const { t } = useTranslation('upload');
  const { formatDate } = useFormat();
  const isOnline = useSelector(selectIsOnline);
  const actions = useUploadActions(upload, report, onRetake);
  const { icon, tone, text, progress, action, dismissal } = describeUpload(
    t,
    upload,
    report,
    isOnline,
  );

  if (action === 'open') {
    return (
      <ListRow
        icon={icon}
        tone={tone}
        title={formatDate(report.labDate)}
        subtitle={text}
        onPress={actions.open}
      />
    );
  }

  const name = getUploadName(t, upload);
  const actionLabel = action && t(`actions.${action}`);
  // The buttons sit beside the pressable row, because a screen reader cannot reach nested ones.
  return (
    <View style={tw`flex-row items-center`}>
      <ListRow
        icon={icon}
        tone={tone}
        title={name}
        subtitle={text}
        onPress={report?.status === 'failed' ? actions.open : undefined}
        trailing={null}
        style={tw.style('flex-1', (action || dismissal) && 'pr-2')}
      >
        {progress !== undefined && (
          <ProgressBar progress={progress} label={name} style={tw`mt-1.5`} />
        )}
      </ListRow>
      {action && (
        <Button
          variant="link"
          label={actionLabel}
          aria-label={`${actionLabel}: ${name}`}
          onPress={actions[action]}
          style={tw.style('max-w-2/5 justify-end', !dismissal && 'mr-4')}
        />
      )}
      {dismissal && (
        <IconButton
          icon={X}
          size={20}
          color="muted"
          label={`${t(`actions.${dismissal}`)}: ${name}`}
          onPress={actions.dismiss}
          style={tw`mr-1`}
        />
      )}
    </View>
  );
}
