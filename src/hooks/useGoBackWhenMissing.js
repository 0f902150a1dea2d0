import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Leaves a screen whose `record` was deleted, here or on another phone. */
export function useGoBackWhenMissing(record) {
  const navigation = useNavigation();
  const shouldGoBack = useIsFocused() && !record;

  useEffect(() => {
    if (shouldGoBack) {
      navigation.goBack();
    }
  }, [shouldGoBack, navigation]);
}
