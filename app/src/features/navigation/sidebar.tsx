import { PRODUCT_NAME } from '@portal/domain/strings';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BrandMark } from '@/ui/brand-mark';
import { Divider, Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { AccountSummary } from './account-summary';
import { DestinationList } from './destination-list';
import { useDestinations, useNavigationStrings } from './destinations';

export function Sidebar(): ReactNode {
  const t = useNavigationStrings();
  const colors = useColors();
  const { tabs, menu } = useDestinations();
  return (
    <SafeAreaView
      role="navigation"
      aria-label={t('mainNavigation')}
      edges={['top', 'left', 'bottom']}
      style={[styles.sidebar, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <Row style={styles.brand}>
        <BrandMark />
        <Text weight="bold">{PRODUCT_NAME}</Text>
      </Row>
      <ScrollView contentContainerStyle={styles.links}>
        <DestinationList destinations={tabs} />
        {menu.length > 0 && <Divider />}
        <DestinationList destinations={menu} />
      </ScrollView>
      <Stack padding={16}>
        <AccountSummary />
      </Stack>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: 232, borderRightWidth: 1 },
  brand: { minHeight: 76, paddingHorizontal: 16 },
  links: { paddingHorizontal: 12, gap: 8 },
});
