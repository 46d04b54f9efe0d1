import type { ReactNode } from 'react';

export const ReportButton: (props: {
  target: 'job' | 'company';
  targetId: string;
}) => ReactNode = () => null;
