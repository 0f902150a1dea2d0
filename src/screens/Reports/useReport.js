import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { profileSelected } from '../../store/account';
import { selectReport } from '../../store/reports/selectors';

/** Returns a stored report and activates its profile, so that the header names the right person. */
export function useReport(reportId) {
  const dispatch = useDispatch();
  const report = useSelector(state => selectReport(state, reportId));
  const profileId = report?.profileId;

  useFocusEffect(
    useCallback(() => {
      if (profileId) {
        dispatch(profileSelected(profileId));
      }
    }, [dispatch, profileId]),
  );

  return report;
}
