import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { selectProfiles } from '../../store/account';

/**
 * Replaces the screens above the tabs, since a form among them would otherwise save
 * into the reminder's profile. A form with changes asks first.
 */
const createOpenAction = params => state =>
  CommonActions.reset({
    ...state,
    index: 1,
    routes: [state.routes[0], { name: 'ValueDetail', params }],
  });

/** Opens Value detail when the user presses a reminder's notification. */
export function useReminderPresses() {
  const { notifications } = useServices();
  const navigation = useNavigation();
  const store = useStore();

  useEffect(
    () =>
      notifications.subscribeToPresses(({ profileId, analyteCode }) => {
        // A delivered notification can outlast its profile.
        if (
          selectProfiles(store.getState()).some(({ id }) => id === profileId)
        ) {
          navigation.dispatch(createOpenAction({ profileId, analyteCode }));
        }
      }),
    [navigation, notifications, store],
  );
}
