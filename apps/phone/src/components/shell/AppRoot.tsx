import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { RuntimeContext, ServicesContext } from '../../hooks/use-runtime';
import type { AppServices } from '../../platform/app-services';
import type { PhoneRuntime } from '../../runtime/create-runtime';
import { FONTS } from '../../theme';
import { AppTheme } from './AppTheme';
import { StartupFailure } from './FailureScreen';

interface AppRootProps {
  services: AppServices;
  runtimePromise: Promise<PhoneRuntime>;
  children: ReactNode;
}

/** Keeps the splash screen until the fonts and the runtime have settled. */
export function AppRoot({ services, runtimePromise, children }: AppRootProps) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [runtime, setRuntime] = useState<PhoneRuntime | 'starting' | 'failed'>('starting');
  const isReady = runtime !== 'starting' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    runtimePromise.then(setRuntime, () => setRuntime('failed'));
  }, [runtimePromise]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (runtime === 'failed') {
    return (
      <AppTheme appearance="system">
        <StartupFailure />
      </AppTheme>
    );
  }
  return (
    <AppProviders services={services} runtime={runtime}>
      {children}
    </AppProviders>
  );
}

interface AppProvidersProps {
  services: AppServices;
  runtime: PhoneRuntime;
  children: ReactNode;
}

export function AppProviders({ services, runtime, children }: AppProvidersProps) {
  const appearance = useStore(runtime.settings.store, (settings) => settings.appearance);
  return (
    <ServicesContext value={services}>
      <RuntimeContext value={runtime}>
        <AppTheme appearance={appearance}>{children}</AppTheme>
      </RuntimeContext>
    </ServicesContext>
  );
}
