import type { ReactNode } from 'react';

export const MessageButton: (props: { applicationId: string }) => ReactNode = () => null;
