import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ActiveFieldProvider } from '@/contexts/ActiveFieldContext';
import { DialogProvider } from '@/contexts/DialogContext';
import { EntitlementProvider } from '@/contexts/EntitlementContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { SettingsProvider } from '@/contexts/SettingsContext';
import { StoreContext } from '@/contexts/StoreContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { useStartup } from '@/hooks/useStartup';
import type { Services } from '@/lib/services';
import { Paywall } from '../billing/Paywall';
import { DatabaseFailureScreen } from './failureScreens';

void preventAutoHideAsync();

function createQueryClient(): QueryClient {
  // All data is local: queries run offline, and change only through actions. With no cache after a screen closes,
  // a form never opens on outdated values.
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 } },
  });
}

function StartupGate({ children }: PropsWithChildren): ReactNode {
  const startup = useStartup();
  const [areFontsLoaded, fontError] = useFonts({
    IBMPlexSans_400Regular,
    IBMPlexSans_500Medium,
    IBMPlexSans_600SemiBold,
  });
  const isLoading = startup.status === 'loading' || !(areFontsLoaded || fontError);
  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <SettingsProvider settings={startup.settings}>
      {startup.status === 'ready' ? (
        <StoreContext value={startup.store}>{children}</StoreContext>
      ) : (
        <DatabaseFailureScreen failure={startup.failure} onRetry={startup.retry} />
      )}
    </SettingsProvider>
  );
}

/** All that the routes stand on. An entry point hands in the services. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <StartupGate>
                <ToastProvider>
                  <DialogProvider>
                    <EntitlementProvider paywall={Paywall}>
                      <ActiveFieldProvider>{children}</ActiveFieldProvider>
                    </EntitlementProvider>
                  </DialogProvider>
                </ToastProvider>
              </StartupGate>
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
