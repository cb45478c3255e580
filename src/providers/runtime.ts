import { QueryClient, replaceEqualDeep } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand';
import type { Dependencies } from '../device/Dependencies';
import { createFormatter, type Formatter } from '../i18n/formatter';
import { createLookupNameResolver } from '../i18n/lookupNames';
import { loadAppSnapshot, type AppSnapshot } from '../services/appSnapshot';
import type { ServiceContext } from '../services/context';
import { startServices } from '../services/startup';

export interface AppState extends AppSnapshot {
  formatter: Formatter;
  getLookupName: (id: string) => string;
}

/** The objects that live as long as the app. They are built outside React. */
export interface Runtime {
  context: ServiceContext;
  store: StoreApi<AppState>;
  queryClient: QueryClient;
}

/** Reads the state and applies its language. Parts equal to `previous` keep their identity. */
async function loadAppState(context: ServiceContext, previous?: AppState): Promise<AppState> {
  const snapshot = replaceEqualDeep(previous, await loadAppSnapshot(context));
  const { i18n } = context;
  const { language } = snapshot.settings;
  if (i18n.language !== language) await i18n.changeLanguage(language);
  const formatter =
    snapshot.formatOptions === previous?.formatOptions
      ? previous.formatter
      : createFormatter(snapshot.formatOptions, i18n.t);
  const hasSameNames = formatter === previous?.formatter && snapshot.lookups === previous.lookups;
  const getLookupName = hasSameNames
    ? previous.getLookupName
    : createLookupNameResolver(snapshot.lookups, i18n.t);
  return { ...snapshot, formatter, getLookupName };
}

export async function startRuntime(dependencies: Dependencies, i18n: I18n): Promise<Runtime> {
  const context = await startServices(dependencies, i18n);
  const initialState = await loadAppState(context);
  const queryClient = new QueryClient({
    // Only this app writes to the database, so data is fresh until a write invalidates it.
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity } },
  });
  return { context, store: createStore(() => initialState), queryClient };
}

export async function refreshAppState({ context, store }: Runtime): Promise<void> {
  store.setState(await loadAppState(context, store.getState()));
}

/** Marks every query stale. Those on screen refetch now, and the others when they are shown. */
export async function refreshAfterWrite(runtime: Runtime): Promise<void> {
  await refreshAppState(runtime);
  await runtime.queryClient.invalidateQueries();
}
