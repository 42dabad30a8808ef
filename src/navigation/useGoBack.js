import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that closes this screen. A second call, as from a double tap, does nothing. */
export function useGoBack() {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}
