import type { ReactNode } from 'react';

export const FavouriteButton: (props: { jobId: string; title: string }) => ReactNode = () => null;
