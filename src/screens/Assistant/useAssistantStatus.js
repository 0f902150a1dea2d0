import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useLazyGetAssistantStatusQuery } from '../../api/generated/endpoints';
import { selectActiveProfile } from '../../store/account';
import { selectIsForeground, selectIsOnline } from '../../store/device';
import { selectOverallSummary } from '../../store/trends/selectors';
import { getTimeZone } from '../../utils/dates';

/** Refreshes the prompts and the remaining count whenever the chat comes into view or the results change. */
export function useAssistantStatus() {
  const { id: profileId, language } = useSelector(selectActiveProfile);
  const summaryTime = useSelector(selectOverallSummary)?.updatedAt;
  const isOnline = useSelector(selectIsOnline);
  const isForeground = useSelector(selectIsForeground);
  const isActive = useIsFocused() && isOnline && isForeground;
  const [fetchStatus] = useLazyGetAssistantStatusQuery();

  useEffect(() => {
    if (isActive) {
      fetchStatus({ profileId, timeZone: getTimeZone() });
    }
  }, [fetchStatus, isActive, language, profileId, summaryTime]);
}
