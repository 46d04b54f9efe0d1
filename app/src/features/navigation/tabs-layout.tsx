import { RADII } from '@portal/domain/design-tokens';
import { usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CountBadge } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useColors, useIsDesktop } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useDestinations, useNavigationStrings } from './destinations';

function TabBar(): ReactNode {
  const t = useNavigationStrings();
  const colors = useColors();
  const pathname = usePathname();
  const { tabs } = useDestinations();
  if (useIsDesktop()) return null;
  return (
    <SafeAreaView
      role="navigation"
      aria-label={t('mainNavigation')}
      edges={['left', 'right', 'bottom']}
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {tabs.map(({ href, icon, label, unreadCount }) => {
        const isCurrent = pathname === href;
        const color = isCurrent ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={href}
            href={href}
            aria-current={isCurrent ? 'page' : undefined}
            aria-label={unreadCount > 0 ? t('unread', { label, count: unreadCount }) : label}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isCurrent ? colors.primarySoft : colors.surface },
              ]}
            >
              <Icon source={icon} size={22} color={color} />
              <CountBadge count={unreadCount} style={styles.badge} />
            </View>
            <Text
              size="caption"
              weight="medium"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </SafeAreaView>
  );
}

export function TabsLayout(): ReactNode {
  const sceneStyle = { backgroundColor: useColors().background };
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false, sceneStyle }}
      tabBar={() => <TabBar />}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  indicator: { paddingHorizontal: 16, paddingVertical: 4, borderRadius: RADII.pill },
  badge: { position: 'absolute', top: -2, right: 4 },
});
