import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { AppRoot } from './components/shell/AppRoot';
import type { AppServices } from './platform/app-services';
import { startPhoneRuntime, type PhoneRuntime } from './runtime/create-runtime';

/**
 * Starts the runtime outside React, so that it also runs without an activity, and registers the
 * root component synchronously, as `AppRegistry` requires.
 */
export function startApp(services: AppServices): Promise<PhoneRuntime> {
  const runtimePromise = startPhoneRuntime(services);
  const routes = require.context('./app');

  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(function Nearside() {
    return (
      <AppRoot services={services} runtimePromise={runtimePromise}>
        <ExpoRoot context={routes} />
      </AppRoot>
    );
  });
  return runtimePromise;
}
