import type { i18n } from 'i18next';
import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { Services } from '@/services/types';
import type { Store } from '@/store/createStore';

export interface Runtime {
  services: Services;
  store: Store;
  i18n: i18n;
}

const RuntimeContext = createContext<Runtime | null>(null);

export function RuntimeProvider({
  runtime,
  children,
}: PropsWithChildren<{ runtime: Runtime }>): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>{children}</I18nextProvider>
    </RuntimeContext>
  );
}

function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('RuntimeProvider is missing above this component.');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useStore(): Store {
  return useRuntime().store;
}
