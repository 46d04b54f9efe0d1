import type { ReactNode } from 'react';
import { Row, Stack } from './layout';
import { useIsDesktop } from './theme';

const LIST_WIDTH = 412;

/** A list, with its selected item's detail beside it on desktops. */
export function SplitView({
  detail,
  children,
}: {
  detail: ReactNode;
  children: ReactNode;
}): ReactNode {
  const isSplit = useIsDesktop() && Boolean(detail);
  return (
    <Row fill gap={0} align="stretch">
      <Stack style={isSplit ? { width: LIST_WIDTH, maxWidth: '45%' } : { flex: 1 }}>
        {children}
      </Stack>
      {isSplit && (
        <Stack fill style={{ marginLeft: -12, zIndex: -1 }}>
          {detail}
        </Stack>
      )}
    </Row>
  );
}
