import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { LoadingView } from './LoadingView';

type Loader<Props> = () => Promise<ComponentType<Props>>;

const loaded = new WeakMap<object, unknown>();

interface DeferredProps<Props> {
  load: Loader<Props>;
  props: Props;
  /** Shown while it loads. */
  fallback?: ReactNode;
}

/** Like React.lazy, without the 300 ms for which Suspense holds its spinner. */
export function Deferred<Props extends object>({
  load,
  props,
  fallback = <LoadingView />,
}: DeferredProps<Props>): ReactNode {
  const [, settle] = useState<object>();
  const Loaded = loaded.get(load) as ComponentType<Props> | undefined;

  useEffect(() => {
    if (!Loaded) {
      load().then(
        component => {
          loaded.set(load, component);
          settle({});
        },
        // Thrown during a render, it reaches the nearest CrashBoundary.
        error =>
          settle(() => {
            throw error;
          }),
      );
    }
  }, [load, Loaded]);

  return Loaded ? <Loaded {...props} /> : fallback;
}
