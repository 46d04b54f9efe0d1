import type { ReactNode } from 'react';

export const ForYouChip: (props: object) => ReactNode = () => null;
