import { useCallback } from 'react';
import { refreshAfterWrite } from '../providers/runtime';
import { useRuntime } from '../providers/RuntimeProvider';
import type { ServiceContext } from '../services/context';

/** Binds a service that writes. The returned function resolves once the screen's data is fresh. */
export function useService<Args extends unknown[], Result>(
  service: (context: ServiceContext, ...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  const runtime = useRuntime();
  return useCallback(
    async (...args) => {
      const result = await service(runtime.context, ...args);
      await refreshAfterWrite(runtime);
      return result;
    },
    [runtime, service],
  );
}
