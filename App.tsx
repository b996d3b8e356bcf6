import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmationProvider } from './src/components/app/ConfirmationProvider';
import { ErrorBoundary } from './src/components/app/ErrorBoundary';
import { LanguageProvider } from './src/components/app/LanguageProvider';
import { ModalHost } from './src/components/app/ModalHost';
import { SnackbarTimer } from './src/components/app/SnackbarTimer';
import { StartupGate } from './src/components/app/StartupGate';
import { ThemeProvider } from './src/components/app/ThemeProvider';
import { RuntimeProvider } from './src/context/RuntimeContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { AppServices } from './src/services/types';

export function App({ services }: { services: AppServices }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <RuntimeProvider services={services}>
            <LanguageProvider>
              <ThemeProvider>
                <StatusBar style="light" />
                <SnackbarTimer />
                <ErrorBoundary>
                  <ConfirmationProvider>
                    <ModalHost>
                      <StartupGate>
                        <RootNavigator />
                      </StartupGate>
                    </ModalHost>
                  </ConfirmationProvider>
                </ErrorBoundary>
              </ThemeProvider>
            </LanguageProvider>
          </RuntimeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
