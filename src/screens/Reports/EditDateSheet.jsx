import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateReportMutation } from '../../api/generated/endpoints';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import FormDateField from '../../components/form/FormDateField';
import Sheet from '../../components/Sheet';
import { useToast } from '../../context/ToastContext';
import { getToday } from '../../utils/dates';

export default function EditDateSheet({ report, isVisible, onClose }) {
  const { t } = useTranslation('trends');
  const showToast = useToast();
  const [updateReport, request] = useUpdateReportMutation();
  const { control, handleSubmit, reset } = useForm({
    values: { labDate: report.labDate },
  });

  const saveDate = async reportUpdate => {
    const { error } = await updateReport({ reportId: report.id, reportUpdate });
    if (!error) {
      onClose();
      showToast(t('date.saved'));
    }
  };

  const resetSheet = () => {
    reset();
    request.reset();
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={t('date.title')}
      description={t('date.hint')}
      onClose={onClose}
      onHidden={resetSheet}
    >
      <FormDateField
        control={control}
        name="labDate"
        label={t('date.label')}
        rules={{
          validate: labDate =>
            labDate <= getToday() || t('common:validation.futureDate'),
        }}
      />
      <ErrorNotice error={request.error} />
      <Button
        label={t('common:save')}
        isLoading={request.isLoading}
        onPress={handleSubmit(saveDate)}
      />
    </Sheet>
  );
}
