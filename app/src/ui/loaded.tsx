import type { ErrorCode } from '@oddjobs/core/errors';
import type { ReactNode } from 'react';
import { Screen } from './screen';
import { Skeleton } from './skeleton';
import { ErrorState } from './states';

interface LoadedProps<Data> {
  query: { data: Data | undefined; error?: ErrorCode; refresh: () => unknown };
  /** For children that are a whole Screen: the skeleton and the error get one too, under this header. */
  header?: ReactNode;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

export function Loaded<Data>({
  query: { data, error, refresh },
  header,
  skeleton = <Skeleton />,
  children,
}: LoadedProps<Data>) {
  if (data !== undefined) return children(data);
  const meanwhile = error ? <ErrorState error={error} onRetry={refresh} /> : skeleton;
  return header ? <Screen header={header}>{meanwhile}</Screen> : meanwhile;
}
