import type { ReactNode } from 'react';

export const PaymentQuestion: (props: { applicationId: string }) => ReactNode = () => null;
