import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { useDispatch } from 'react-redux';
import { getErrorText } from '../api/errors';
import { useTheme } from '../context/ThemeContext';
import { useToast } from '../context/ToastContext';
import { syncAccount } from '../store/sync/thunks';

/** Returns the `refreshControl` of a scroll view that syncs on pull. */
export function useRefreshControl() {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = async () => {
    setIsRefreshing(true);
    const { error } = await dispatch(syncAccount());
    setIsRefreshing(false);
    if (error) {
      showToast(getErrorText(t, error));
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
