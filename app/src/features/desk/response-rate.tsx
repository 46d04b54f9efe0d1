import type { ReactNode } from 'react';

export const ResponseRate: (props: { responseRate: null }) => ReactNode = () => null;
