import { RADII } from '@portal/domain/design-tokens';
import { router, useIsFocused, type Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useIsOnline } from '@/api/connectivity';
import { FormScrollView } from '@/platform/form-scroll-view';
import { useSystemBack } from '@/platform/system-back';
import { usePageTitle } from '@/platform/page-title';
import { BrandMark } from './brand-mark';
import { IconButton } from './button';
import { Icon } from './icon';
import { Row, Stack, useCardStyle } from './layout';
import { useUiStrings } from './strings';
import { Heading, Text } from './text';
import { useColors, useIsDesktop, useIsNarrow } from './theme';
import { useAnnouncement } from './use-announcement';

const MAX_WIDTHS = { compact: 520, narrow: 760, wide: 1280 };

export interface ScreenProps {
  title: string;
  /** The browser tab's title, if it should differ from `title`. */
  pageTitle?: string;
  /** Where Back leads when there is no history. A top-level screen has none. */
  parentHref?: Href;
  /** Runs instead of leaving the screen, for one that has steps. */
  onBack?: () => void;
  actions?: ReactNode;
  width?: keyof typeof MAX_WIDTHS;
  children: ReactNode;
}

export function goBack(parentHref: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parentHref);
}

export function OfflineBanner({ isRounded = false }: { isRounded?: boolean }): ReactNode {
  const t = useUiStrings();
  const colors = useColors();
  const isOnline = useIsOnline();
  useAnnouncement(useIsFocused() && !isOnline ? t('offline') : undefined);
  if (isOnline) return null;
  return (
    <Row
      role="alert"
      justify="center"
      wrap
      padding={8}
      style={{
        backgroundColor: colors.warningSoft,
        borderRadius: isRounded ? RADII.control : 0,
        rowGap: 0,
      }}
    >
      <Icon source={WifiOff} size={16} color="warning" />
      <Text size="small" weight="bold" color="warning">
        {t('offline')}
      </Text>
      <Text size="caption" color="warning">
        {t('offlineHint')}
      </Text>
    </Row>
  );
}

export function Screen({
  title,
  pageTitle = title,
  parentHref,
  onBack = parentHref ? () => goBack(parentHref) : undefined,
  actions,
  width = 'narrow',
  children,
}: ScreenProps): ReactNode {
  const t = useUiStrings();
  const colors = useColors();
  const isDesktop = useIsDesktop();
  const isNarrow = useIsNarrow();
  const isFocused = useIsFocused();
  usePageTitle(pageTitle);
  useSystemBack(onBack);
  // A browser keeps an inactive tab in the page, where only `inert` keeps the Tab key out of it.
  const hiddenProps = { 'aria-hidden': !isFocused, inert: !isFocused };
  return (
    <SafeAreaView
      role="main"
      {...hiddenProps}
      // The tab bar covers the bottom inset of a top-level screen.
      edges={parentHref || isDesktop ? undefined : ['top', 'left', 'right']}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <OfflineBanner />
        <View style={[styles.column, { maxWidth: MAX_WIDTHS[width] }]}>
          <Row
            style={[
              styles.header,
              isDesktop && styles.desktopHeader,
              { paddingLeft: parentHref ? 4 : 16 },
            ]}
          >
            {onBack ? (
              <IconButton label={t('back')} icon={ArrowLeft} onPress={onBack} />
            ) : (
              !isDesktop && !isNarrow && <BrandMark />
            )}
            <Heading
              level={1}
              size={isDesktop && !parentHref ? 'display' : 'heading'}
              numberOfLines={1}
              fill
            >
              {title}
            </Heading>
            <Row gap={isDesktop ? 8 : 0}>{actions}</Row>
          </Row>
          {children}
        </View>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

/** The scrolling body of a screen or of a detail pane. */
export function ScreenBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <FormScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
    >
      {children}
    </FormScrollView>
  );
}

/** Holds the main action, fixed under the body and above the keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  return (
    <Stack
      gap={8}
      style={[useCardStyle(), useIsDesktop() ? styles.desktopFooter : styles.phoneFooter]}
    >
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  header: { minHeight: 56, paddingRight: 8 },
  desktopHeader: { minHeight: 76, paddingRight: 16 },
  body: { padding: 16, paddingTop: 8, gap: 12 },
  phoneFooter: { paddingVertical: 12, borderRadius: 0, borderWidth: 0, borderTopWidth: 1 },
  desktopFooter: { paddingVertical: 12, margin: 16, marginTop: 8 },
});
