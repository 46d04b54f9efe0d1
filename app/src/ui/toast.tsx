import { RADII } from '@portal/domain/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Text } from './text';
import { useColors } from './theme';
import { useAnnouncement } from './use-announcement';

export function showToast(message: string, type: 'success' | 'notice' | 'error' = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: type === 'success' ? 3_000 : 8_000 });
}

function ToastMessage({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactNode {
  const colors = useColors();
  useAnnouncement(isVisible ? text1 : undefined);
  if (!isVisible) return null;
  return (
    <View
      role="alert"
      style={[styles.toast, { backgroundColor: type === 'error' ? colors.danger : colors.text }]}
    >
      <Text size="small" weight="medium" color="surface">
        {text1}
      </Text>
    </View>
  );
}

const config: ToastConfig = {
  success: (params) => <ToastMessage {...params} />,
  notice: (params) => <ToastMessage {...params} />,
  error: (params) => <ToastMessage {...params} />,
};

export function ToastHost(): ReactNode {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 8} />;
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: 480,
    marginHorizontal: 48,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.control,
  },
});
