import { Loading } from '@Components/Loading';
import { type ReactElement, Suspense } from 'react';

export const screenLayout = ({ children }: { children: ReactElement }) => (
  <Suspense fallback={<Loading />}>{children}</Suspense>
);
