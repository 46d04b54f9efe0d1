import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

let isFirstEntryRecorded = false;

/**
 * Makes the browser's Back keep the state and scroll offset of a visit's first screen. Expo Router
 * records that history entry without route keys, so it would remount. Any state change adds them.
 */
export function useSystemBack(): void {
  const navigation = useNavigation<{ setParams: (parameters: object) => void }>();
  useEffect(() => {
    if (isFirstEntryRecorded) return;
    isFirstEntryRecorded = true;
    navigation.setParams({});
  }, [navigation]);
}
