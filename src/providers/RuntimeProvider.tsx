import { QueryClientProvider } from '@tanstack/react-query';
import dayjs from 'dayjs';
import {
  createContext,
  useContext,
  useEffect,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState as NativeAppState } from 'react-native';
import { useStore } from 'zustand';
import type { Dependencies } from '../device/Dependencies';
import type { Formatter } from '../i18n/formatter';
import { refreshAppState, type AppState, type Runtime } from './runtime';

const MIDNIGHT_MARGIN_MS = 500;

const RuntimeContext = createContext<Runtime | null>(null);

/** Moves `formatter.today` at midnight and when the app returns to the foreground. */
function useDateRefresh(runtime: Runtime): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scheduleMidnightRefresh(): void {
      const now = dayjs(runtime.context.clock.getNow());
      clearTimeout(timer);
      timer = setTimeout(refreshDate, now.endOf('day').diff(now) + MIDNIGHT_MARGIN_MS);
    }

    function refreshDate(): void {
      scheduleMidnightRefresh();
      void refreshAppState(runtime);
    }

    scheduleMidnightRefresh();
    // Timers pause in the background, and the time zone may change there.
    const subscription = NativeAppState.addEventListener('change', (state) => {
      if (state === 'active') refreshDate();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [runtime]);
}

export function RuntimeProvider({
  runtime,
  children,
}: PropsWithChildren<{ runtime: Runtime }>): ReactElement {
  useDateRefresh(runtime);
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeProvider');
  return runtime;
}

export function useDependencies(): Dependencies {
  return useRuntime().context;
}

export function useAppState<T>(select: (state: AppState) => T): T {
  return useStore(useRuntime().store, select);
}

export function useFormatter(): Formatter {
  return useAppState((state) => state.formatter);
}
