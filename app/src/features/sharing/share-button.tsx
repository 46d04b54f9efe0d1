import type { ReactNode } from 'react';

export const ShareButton: (props: {
  job: { id: string; title: string; companyName: string };
}) => ReactNode = () => null;
