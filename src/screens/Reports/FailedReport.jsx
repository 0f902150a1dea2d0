import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useRetryReportMutation } from '../../api/generated/endpoints';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorNotice from '../../components/ErrorNotice';
import { paywallOpened } from '../../store/billing/slice';
import PasswordSheet from './PasswordSheet';
import { getFailureKey, isTransientFailure } from './reportStatus';

export default function FailedReport({ report }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [retryReport, { error, isLoading }] = useRetryReportMutation();
  const [isAskingPassword, setIsAskingPassword] = useState(false);
  const reportId = report.id;
  const failureKey = getFailureKey(report);
  const texts = {
    title: t(`${failureKey}.title`),
    message: t(`${failureKey}.message`),
  };

  if (report.errorCode === 'quota') {
    return (
      <EmptyState
        icon={Lock}
        {...texts}
        actionLabel={t('billing:unlock')}
        onAction={() => dispatch(paywallOpened('reports'))}
      />
    );
  }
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
      {!isTransientFailure(report) && (
        <Button
          label={t('addAnother')}
          onPress={() =>
            navigation.popTo('AddReport', { replacedReportId: reportId })
          }
        />
      )}
      <Button
        variant="secondary"
        label={t('enterByHand')}
        onPress={() => navigation.navigate('Review', { reportId })}
      />
      <Button
        variant={isTransientFailure(report) ? 'primary' : 'link'}
        label={t('common:retry')}
        isLoading={isLoading}
        onPress={() => retryReport({ reportId })}
      />
    </EmptyState>
  );
}
