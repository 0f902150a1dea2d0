import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRetryReportMutation } from '../../api/generated/endpoints';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorNotice from '../../components/ErrorNotice';
import PasswordSheet from './PasswordSheet';
import { getFailureKey } from './reportStatus';

// A second analysis of the same file can end differently only after these.
const isTransient = ({ errorCode, errorDetail }) =>
  errorCode === 'timeout' ||
  errorCode === 'quota' ||
  errorDetail === 'internal_error';

export default function FailedReport({ report }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const [retryReport, { error, isLoading }] = useRetryReportMutation();
  const [isAskingPassword, setIsAskingPassword] = useState(false);
  const reportId = report.id;
  const failureKey = getFailureKey(report);
  const texts = {
    title: t(`${failureKey}.title`),
    message: t(`${failureKey}.message`),
  };

  if (report.errorDetail === 'password_required') {
    return (
      <EmptyState
        icon={Lock}
        {...texts}
        actionLabel={t('password.enter')}
        onAction={() => setIsAskingPassword(true)}
      >
        <PasswordSheet
          reportId={reportId}
          isVisible={isAskingPassword}
          onClose={() => setIsAskingPassword(false)}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={FileX} tone="outside" {...texts}>
      <ErrorNotice error={error} />
      {!isTransient(report) && (
        <Button
          label={t('addAnother')}
          onPress={() =>
            navigation.popTo('AddReport', { replacedReportId: reportId })
          }
        />
      )}
      {report.errorCode !== 'quota' && (
        <Button
          variant="secondary"
          label={t('enterByHand')}
          onPress={() => navigation.navigate('Review', { reportId })}
        />
      )}
      <Button
        variant={isTransient(report) ? 'primary' : 'link'}
        label={t('common:retry')}
        isLoading={isLoading}
        onPress={() => retryReport({ reportId })}
      />
    </EmptyState>
  );
}
