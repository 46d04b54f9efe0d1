import type { ComponentProps, ReactNode } from 'react';
import { EmptyState } from './empty-state';
import { Card } from './layout';

/** Fills the detail side of a `SplitView` until an item is selected. */
export function DetailPlaceholder(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <Card fill justify="center" style={{ margin: 16, marginTop: 8 }}>
      <EmptyState {...props} />
    </Card>
  );
}
