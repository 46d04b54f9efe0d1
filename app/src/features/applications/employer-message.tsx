import { RADII } from '@portal/domain/design-tokens';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { Banner } from '@/ui/banner';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

/** Shows the server's warning about an employer's text, if it has one. */
export function DemandWarning({ warning }: { warning: string | null }): ReactNode {
  return warning ? <Banner tone="danger" icon={ShieldAlert} message={warning} /> : null;
}

/** Sets a user's own words apart from the app's. */
export function QuotedText({ text }: { text: string | null }): ReactNode {
  const colors = useColors();
  if (!text) return null;
  return (
    <Stack padding={12} style={{ borderRadius: RADII.control, backgroundColor: colors.background }}>
      <Text size="small" selectable>
        {text}
      </Text>
    </Stack>
  );
}
