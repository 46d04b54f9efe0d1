import { RADII } from '@portal/domain/design-tokens';
import X from 'lucide-react-native/icons/x';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Row, Stack } from './layout';
import { useUiStrings } from './strings';
import { Heading } from './text';
import { useColors, useIsDesktop } from './theme';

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

/** A bottom sheet on phones and a centred dialog on desktops. It is open while it is mounted. */
export function Sheet({ title, onClose, header, footer, children }: SheetProps): ReactNode {
  const t = useUiStrings();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isDesktop = useIsDesktop();
  const [isCovered, setIsCovered] = useState(false);
  const setParentCovered = use(CoverContext);
  useEffect(() => {
    setParentCovered?.(true);
    return () => setParentCovered?.(false);
  }, [setParentCovered]);

  return (
    <CoverContext value={setIsCovered}>
      <Modal
        aria-hidden={isCovered}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        aria-label={title}
        onRequestClose={onClose}
      >
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.container,
            { paddingTop: insets.top + 24, justifyContent: isDesktop ? 'center' : 'flex-end' },
          ]}
        >
          <View
            style={[
              styles.panel,
              isDesktop && styles.dialog,
              header !== undefined && styles.tall,
              { backgroundColor: colors.surface, paddingBottom: insets.bottom },
            ]}
          >
            <Row style={styles.titleRow}>
              <Heading fill>{title}</Heading>
              <IconButton label={t('close')} icon={X} onPress={onClose} />
            </Row>
            {header !== undefined && <View style={styles.header}>{header}</View>}
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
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
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  dialog: { borderRadius: RADII.card, marginBottom: 24 },
  tall: { height: 640 },
  titleRow: { paddingLeft: 16, paddingRight: 4, paddingVertical: 8 },
  header: { paddingHorizontal: 16, paddingBottom: 8 },
  content: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16, gap: 16 },
});
