import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import DiscardChangesSheet from '../../components/DiscardChangesSheet';
import ErrorNotice from '../../components/ErrorNotice';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useFormat } from '../../hooks/useFormat';
import OriginalViewer from '../Original/OriginalViewer';
import { hasViewableOriginal } from '../Reports/reportStatus';
import DetailsCard, { findDateReason } from './DetailsCard';
import { createFormValues, toResultsInput } from './resultsForm';
import { createResultsResolver } from './resultsRules';
import RetakeButton from './RetakeButton';
import ReviewHeader from './ReviewHeader';
import RowList from './RowList';
import { useRowEditing } from './useRowEditing';
import { useSaveResults } from './useSaveResults';

const MODES_BY_STATUS = { needs_review: 'review', ready: 'edit' };

function getSubmitKey(mode, hasNextReport) {
  if (mode !== 'review') {
    return 'common:save';
  }
  return hasNextReport ? 'confirmAndNext' : 'confirm';
}

/** Reviews, corrects or enters a report's results, depending on its status when opened. */
export default function ResultsEditor({ report: currentReport }) {
  const { tw } = useTheme();
  const { t } = useTranslation('review');
  const { decimalSeparator, formatDecimal } = useFormat();
  const navigation = useNavigation();
  const showToast = useToast();
  // A sync must not change the rows under the person who is editing them.
  const [report] = useState(currentReport);
  const [defaultValues] = useState(() =>
    createFormValues(report, formatDecimal),
  );
  const form = useForm({
    defaultValues,
    resolver: createResultsResolver(t, decimalSeparator),
  });
  const editor = useRowEditing(form);
  const mode = MODES_BY_STATUS[report?.status] ?? 'manual';
  const isReview = mode === 'review';
  const { save, error, isLoading, isSaved, hasNextReport } = useSaveResults(
    report,
    isReview,
  );
  const dateReason = findDateReason(report);
  const isDateFirst = !isReview || Boolean(dateReason);
  const hasOriginal = Boolean(report) && hasViewableOriginal(report);
  const [nextUncheckedIndex] = editor.uncheckedIndexes;

  const saveValues = async values => {
    const resultsInput = toResultsInput(values);
    if (resultsInput.values.length === 0) {
      showToast(t('errors.noValues'));
    } else if (!(await save(resultsInput)).error) {
      showToast(t(hasNextReport ? 'savedAndNext' : 'saved'));
    }
  };

  const showFirstError = errors =>
    errors.labDate
      ? editor.scrollToTop()
      : editor.openRow(errors.rows.findIndex(Boolean));

  // Nothing is confirmed unseen: the button first steps through every uncertain row.
  const submitButton =
    nextUncheckedIndex === undefined ? (
      <Button
        label={t(getSubmitKey(mode, hasNextReport))}
        isLoading={isLoading}
        onPress={form.handleSubmit(saveValues, showFirstError)}
      />
    ) : (
      <Button
        label={t('nextValue')}
        onPress={() => editor.openRow(nextUncheckedIndex)}
      />
    );

  const originalButton = hasOriginal && (
    <IconButton
      icon={FileText}
      color="primary"
      label={t('reports:viewOriginal')}
      onPress={() => navigation.navigate('Original', { reportId: report.id })}
    />
  );

  return (
    <FormProvider {...form}>
      <Screen
        showsProfile
        isScrollable={false}
        title={t(`titles.${mode}`)}
        headerRight={originalButton}
        footer={
          <>
            <ErrorNotice error={error} />
            {submitButton}
          </>
        }
      >
        {mode === 'manual' && hasOriginal && (
          <OriginalViewer
            report={report}
            style={tw`mx-4 mb-2 h-1/3 overflow-hidden rounded-2xl`}
          />
        )}
        <RowList
          report={report}
          editor={editor}
          isGrouped={isReview}
          header={
            <>
              {isReview && <ReviewHeader report={report} />}
              {isDateFirst && <DetailsCard dateReason={dateReason} />}
            </>
          }
          footer={
            <>
              <Button
                variant="link"
                icon={Plus}
                label={t(mode === 'manual' ? 'addAnother' : 'addMissing')}
                onPress={editor.addRow}
                style={tw`-mt-1 self-center`}
              />
              {!isDateFirst && <DetailsCard />}
              {isReview && <RetakeButton reportId={report.id} />}
            </>
          }
        />
        <DiscardChangesSheet hasChanges={form.formState.isDirty && !isSaved} />
      </Screen>
    </FormProvider>
  );
}
