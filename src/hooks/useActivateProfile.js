import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { profileSelected } from '../store/account';

/** Makes `profileId`, if given, the active profile whenever the screen is focused. */
export function useActivateProfile(profileId) {
  const dispatch = useDispatch();

  useFocusEffect(
    useCallback(() => {
      if (profileId) {
        dispatch(profileSelected(profileId));
      }
    }, [dispatch, profileId]),
  );
}
