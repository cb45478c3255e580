import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayProvider } from './components/overlays/OverlayProvider';
import { ErrorBoundary } from './components/states/ErrorBoundary';
import { FailureScreen } from './components/states/FailureScreen';
import type { Dependencies } from './device/Dependencies';
import { selectLanguage } from './domain/language';
import { createI18n } from './i18n/createI18n';
import { RootNavigator } from './navigation/RootNavigator';
import { startRuntime, type Runtime } from './providers/runtime';
import { RuntimeProvider, useAppState } from './providers/RuntimeProvider';
import { ThemeProvider } from './providers/ThemeProvider';
import { FONT_ASSETS } from './theme/typography';

void SplashScreen.preventAutoHideAsync();

type Startup =
  | { status: 'pending' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; runtime: Runtime };

function RunningApp(): ReactElement {
  const themePreference = useAppState((state) => state.settings.theme);
  return (
    <ThemeProvider preference={themePreference}>
      <ErrorBoundary>
        <OverlayProvider>
          <RootNavigator />
        </OverlayProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

export function App({ dependencies }: { dependencies: Dependencies }): ReactElement | null {
  const [i18n] = useState(() =>
    createI18n(selectLanguage(dependencies.getDeviceLocale().languageCodes)),
  );
  const [startup, setStartup] = useState<Startup>({ status: 'pending' });
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const isLoading = startup.status === 'pending' || !(areFontsLoaded || fontError);

  const startApp = useCallback(
    () =>
      startRuntime(dependencies, i18n).then(
        (runtime) => setStartup({ status: 'ready', runtime }),
        (error: unknown) => setStartup({ status: 'failed', error }),
      ),
    [dependencies, i18n],
  );

  useEffect(() => void startApp(), [startApp]);
  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            {startup.status === 'ready' ? (
              <RuntimeProvider runtime={startup.runtime}>
                <RunningApp />
              </RuntimeProvider>
            ) : (
              <ThemeProvider preference="system">
                <FailureScreen kind="database" error={startup.error} onRetry={startApp} />
              </ThemeProvider>
            )}
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
