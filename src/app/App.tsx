import '@/global.css';
import { PortalHost } from '@rn-primitives/portal';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { UndeletedClipBanner } from '@/features/clips/components/UndeletedClipBanner';
import { ToastHost } from '@/components/common/ToastHost';
import { AccountProvider } from '@/features/account/hooks/AccountContext';
import { ClipsContext } from '@/features/clips/hooks/ClipsContext';
import { DatabaseProvider } from '@/db/DatabaseContext';
import { COLORS } from '@/lib/theme';
import { AnalyserHost } from '@/services/analyser/AnalyserHost';
import { launch, type Launch } from './launch';
import { SignedInNavigator } from './navigation/SignedInNavigator';
import { ThemedNavigation } from './navigation/ThemedNavigation';
import { AccountGate } from './onboarding/AccountGate';
import { ProblemScreen } from './ProblemScreen';

void SplashScreen.preventAutoHideAsync();

function LaunchedApp(): ReactElement | null {
  const [launched, setLaunched] = useState<Launch>();

  useEffect(() => {
    if (launched) SplashScreen.hide();
    else void launch().then(setLaunched);
  }, [launched]);

  if (!launched) return null;
  if (launched.status !== 'ready') {
    return <ProblemScreen problem={launched.status} onRetry={() => setLaunched(undefined)} />;
  }
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <ProblemScreen problem="crashed" onRetry={resetErrorBoundary} />
      )}
    >
      <DatabaseProvider db={launched.db}>
        <ClipsContext value={launched.clips}>
          <UndeletedClipBanner />
          <AccountProvider clips={launched.clips}>
            <ThemedNavigation>
              <AccountGate>
                <SignedInNavigator />
              </AccountGate>
            </ThemedNavigation>
          </AccountProvider>
        </ClipsContext>
      </DatabaseProvider>
    </ErrorBoundary>
  );
}

export function App(): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: COLORS.page }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="light" />
          <LaunchedApp />
          <AnalyserHost />
          <PortalHost />
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
