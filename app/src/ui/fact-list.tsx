import type { ReactNode } from 'react';
import { Row, Stack } from './layout';
import { MutedText, Text } from './text';
import { useIsDesktop } from './theme';

/** A grid of labelled values. A fact with no value is left out. */
export function FactList({
  facts,
}: {
  facts: [label: string, value: string | null | undefined][];
}): ReactNode {
  const minWidth = useIsDesktop() ? '33%' : '50%';
  return (
    <Row wrap gap={0} align="flex-start" style={{ rowGap: 12 }}>
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Stack key={label} style={{ minWidth, maxWidth: '100%', paddingRight: 8 }}>
            <MutedText size="caption">{label}</MutedText>
            <Text size="small" weight="medium" selectable>
              {value}
            </Text>
          </Stack>
        ))}
    </Row>
  );
}
