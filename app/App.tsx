import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { screenStyles } from '../components/ui/Screen';
import { AppStoresContext } from '../src/hooks/useAppStores';
import { PlatformContext, type NativeComponents } from '../src/hooks/usePlatform';
import type { Services } from '../src/services/services';
import { colors } from '../src/theme';
import { RootNavigator } from './RootNavigator';
import { StartupErrorScreen } from './StartupErrorScreen';
import { useAppFonts } from './useAppFonts';
import { useStartup } from './useStartup';

void SplashScreen.preventAutoHideAsync();
void SystemUI.setBackgroundColorAsync(colors.background);

interface AppProps {
  services: Services;
  nativeComponents: NativeComponents;
}

export function App({ services, nativeComponents }: AppProps): ReactNode {
  const areFontsReady = useAppFonts();
  const startup = useStartup(services);
  const platform = useMemo(
    () => ({ ...nativeComponents, haptics: services.haptics }),
    [nativeComponents, services],
  );
  const isReady = areFontsReady && startup.status !== 'loading';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={screenStyles.screen}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <PlatformContext value={platform}>
            {startup.status === 'failed' ? (
              <StartupErrorScreen services={services} onRetry={startup.retry} />
            ) : (
              <AppStoresContext value={startup.stores}>
                <I18nextProvider i18n={startup.stores.i18n}>
                  <QueryClientProvider client={startup.stores.queryClient}>
                    <RootNavigator />
                  </QueryClientProvider>
                </I18nextProvider>
              </AppStoresContext>
            )}
          </PlatformContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
