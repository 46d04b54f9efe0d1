import { PRODUCT_NAME } from '@portal/domain/strings';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

export function usePageTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      document.title = `${title} · ${PRODUCT_NAME}`;
    }, [title]),
  );
}
