import type { ReactNode } from 'react';

export const ReportSheet: (props: {
  target: 'job' | 'company' | 'message';
  targetId: string;
  onClose: () => void;
}) => ReactNode = () => null;
