import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { profileSelected, selectProfiles } from '../../store/account';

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
          store.dispatch(profileSelected(profileId));
          navigation.navigate('ValueDetail', { analyteCode });
        }
      }),
    [navigation, notifications, store],
  );
}
