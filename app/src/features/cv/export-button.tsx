import type { ReactNode } from 'react';

export const ExportPdfButton: (props: {
  source: 'resume' | 'application' | 'candidate';
  id: string;
  name: string;
}) => ReactNode = () => null;
