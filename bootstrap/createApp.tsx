import '../global.css';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';
import { RuntimeProvider } from '@/contexts/RuntimeContext';
import type { Services } from '@/services/types';
import { createRuntime } from './createRuntime';

const routes = require.context('../app', true, /\.tsx$/);

/** The root component. An entry point chooses the services; nothing below it can tell which. */
export function createApp(services: Services): ComponentType {
  // The root layout hides it once the fonts are loaded.
  void preventAutoHideAsync();
  const runtime = createRuntime(services);

  return function App(): ReactElement {
    return (
      <RuntimeProvider runtime={runtime}>
        <ExpoRoot context={routes} />
      </RuntimeProvider>
    );
  };
}
