import { lazy, Suspense, type ReactNode } from 'react';

// Two routes show a candidate, so a static import would put it in the app's first load.
const CandidateDetail = lazy(async () => ({
  default: (await import('./candidate-detail')).CandidateDetail,
}));

export function LazyCandidateDetail({ id }: { id: string }): ReactNode {
  return (
    <Suspense>
      <CandidateDetail key={id} id={id} />
    </Suspense>
  );
}
