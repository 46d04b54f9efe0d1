import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While the screen is focused, Android's Back runs `onBack`, if given, instead of its default. */
export function useSystemBack(onBack: (() => void) | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || !onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, onBack]);
}
