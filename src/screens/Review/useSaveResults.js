import { useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import {
  useCreateManualReportMutation,
  useSaveResultsMutation,
} from '../../api/generated/endpoints';
import { selectActiveProfileId } from '../../store/account';
import { selectReportsToReview } from '../../store/reports/selectors';

function showReport(navigation, reportId) {
  const previousRoute = navigation.getState().routes.at(-2);
  if (
    previousRoute?.name === 'ReportDetail' &&
    previousRoute.params.reportId === reportId
  ) {
    navigation.goBack();
  } else {
    navigation.replace('ReportDetail', { reportId });
  }
}

/**
 * Saves a `ResultsInput` into `report`, or into a new report without one. A review then moves
 * on to the profile's next report that needs one; otherwise the saved report opens.
 */
export function useSaveResults(report, isReview) {
  const navigation = useNavigation();
  const profileId = useSelector(selectActiveProfileId);
  const reportsToReview = useSelector(selectReportsToReview);
  // Saving again after a lost response then finds the report that the server has stored.
  const [entryId] = useState(() => nanoid());
  const [saveResults, saveState] = useSaveResultsMutation();
  const [createManualReport, createState] = useCreateManualReportMutation();
  const {
    data: savedReport,
    error,
    isLoading,
  } = report ? saveState : createState;
  const savedReportId = savedReport?.id;
  const nextReportId = isReview
    ? reportsToReview.find(({ id }) => id !== report.id)?.id
    : undefined;

  useEffect(() => {
    if (!savedReportId || !navigation.isFocused()) {
      return;
    }
    if (nextReportId) {
      navigation.replace('Review', { reportId: nextReportId });
    } else {
      showReport(navigation, savedReportId);
    }
  }, [navigation, nextReportId, savedReportId]);

  const save = resultsInput =>
    report
      ? saveResults({ reportId: report.id, resultsInput })
      : createManualReport({
          manualReportInput: { ...resultsInput, profileId, entryId },
        });

  return {
    save,
    error,
    isLoading,
    isSaved: Boolean(savedReportId),
    hasNextReport: Boolean(nextReportId),
  };
}
