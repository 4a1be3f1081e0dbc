import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';

import type { Adapters } from '@/shared/adapters/Adapters';
import { AdaptersContext } from '@/shared/adapters/AdaptersContext';

import { OverlayContext } from './OverlayContext';
import { runBackgroundTask } from './runBackgroundTask';
import { useHasBeenInForeground } from './useHasBeenInForeground';

/** Starts the app on `adapters`. `Overlay` is drawn above every screen, inside the providers. */
export function registerApp(adapters: Adapters, Overlay?: ComponentType): void {
  void preventAutoHideAsync();
  adapters.backgroundTask.define(() => runBackgroundTask(adapters));

  function App(): ReactNode {
    // Screens that mount unseen would record what the user has not been shown.
    if (!useHasBeenInForeground()) return null;
    return (
      <AdaptersContext value={adapters}>
        <OverlayContext value={Overlay && <Overlay />}>
          <ExpoRoot context={require.context('../../app')} />
        </OverlayContext>
      </AdaptersContext>
    );
  }

  registerRootComponent(App);
}
