import { RADII } from '@portal/domain/design-tokens';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Icon, type IconSource } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { TONES, useColors, type Tone } from './theme';
import { useAnnouncement } from './use-announcement';

const ICONS: Record<Tone, IconSource> = {
  neutral: Info,
  success: CircleCheck,
  warning: CircleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconSource;
  children?: ReactNode;
}

export function Banner({
  message,
  tone = 'neutral',
  icon = ICONS[tone],
  children,
}: BannerProps): ReactNode {
  const { foreground, background } = TONES[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      align="flex-start"
      padding={12}
      style={{ backgroundColor: useColors()[background], borderRadius: RADII.control }}
    >
      <Icon source={icon} color={foreground} />
      <Stack fill gap={8} align="flex-start">
        <Text size="small" weight="medium" color={foreground}>
          {message}
        </Text>
        {children}
      </Stack>
    </Row>
  );
}
