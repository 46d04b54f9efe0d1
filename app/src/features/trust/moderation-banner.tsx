import type { ReactNode } from 'react';

export const ModerationBanner: (props: {
  job: { moderation: string | null; moderationReason?: string | null };
}) => ReactNode = () => null;
