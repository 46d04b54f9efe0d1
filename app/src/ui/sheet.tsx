import { RADII } from '@portal/domain/design-tokens';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScrollView } from '@/platform/form-scroll-view';
import { Modal } from '@/platform/modal';
import { IconButton } from './button';
import { Row, Stack } from './layout';
import { useUiStrings } from './strings';
import { Heading } from './text';
import { useColors, useIsDesktop } from './theme';
import { useDebouncedValue } from './use-debounced-value';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays fixed under the title, and gives the sheet a constant height. For a search box. */
  header?: ReactNode;
  /** Stays fixed above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Lets a sheet hide the one that it covers from screen readers. */
const CoverContext = createContext<((isCovered: boolean) => void) | null>(null);

/**
 * A bottom sheet on phones and a centred dialog on desktops. It is open while it is mounted and its
 * screen is focused. Close a nested sheet before its parent: iOS freezes if both unmount together.
 */
export function Sheet({ title, onClose, header, footer, children }: SheetProps): ReactNode {
  const t = useUiStrings();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isDesktop = useIsDesktop();
  const [isCovered, setIsCovered] = useState(false);
  // When the screen loses focus, the debounce lets a nested sheet close first.
  const wasCovered = useDebouncedValue(isCovered);
  const isOpen = useIsFocused() || wasCovered;
  const setParentCovered = use(CoverContext);
  useEffect(() => {
    setParentCovered?.(isOpen);
    return () => setParentCovered?.(false);
  }, [setParentCovered, isOpen]);

  if (!isOpen) return null;
  return (
    <CoverContext value={setIsCovered}>
      <Modal isCovered={isCovered} transparent aria-label={title} onRequestClose={onClose}>
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the panel's bottom inset.
          keyboardVerticalOffset={-insets.bottom}
          style={[
            styles.container,
            { paddingTop: insets.top + 24, justifyContent: isDesktop ? 'center' : 'flex-end' },
          ]}
        >
          <View
            // Takes a browser's initial focus, which would otherwise draw a ring around Close.
            tabIndex={-1}
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              isDesktop && styles.dialog,
              header !== undefined && styles.tall,
              {
                backgroundColor: colors.surface,
                borderColor: colors.border,
                paddingBottom: insets.bottom,
              },
            ]}
          >
            <Row style={styles.titleRow}>
              <Heading fill>{title}</Heading>
              <IconButton label={t('close')} icon={X} onPress={onClose} />
            </Row>
            {header !== undefined && <View style={styles.header}>{header}</View>}
            <FormScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </FormScrollView>
            {footer ? (
              <Stack gap={8} padding={16} style={{ borderTopWidth: 1, borderColor: colors.border }}>
                {footer}
              </Stack>
            ) : null}
          </View>
        </KeyboardAvoidingView>
      </Modal>
    </CoverContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  panel: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  dialog: { borderWidth: 1, borderRadius: RADII.card, marginBottom: 24 },
  tall: { height: 640 },
  titleRow: { paddingLeft: 16, paddingRight: 4, paddingVertical: 8 },
  header: { paddingHorizontal: 16, paddingBottom: 8 },
  content: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16, gap: 16 },
});
