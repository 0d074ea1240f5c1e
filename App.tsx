import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/app/CrashBoundary';
import { PreferencesProvider } from './src/app/PreferencesProvider';
import { StorageGate } from './src/app/StorageGate';
import { OverlayProvider } from './src/components/overlays/OverlayProvider';
import { ToastProvider } from './src/components/overlays/ToastProvider';
import { AppCoreContext } from './src/context/useAppCore';
import { MainStack } from './src/navigation/MainStack';
import { createAppCore } from './src/services/AppCore';
import type { AppServices } from './src/services/AppServices';

export default function App({ services }: { services: AppServices }): ReactElement {
  const [core] = useState(() => createAppCore(services));
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <AppCoreContext value={core}>
          <QueryClientProvider client={core.queryClient}>
            <PreferencesProvider>
              <CrashBoundary>
                <ToastProvider>
                  <OverlayProvider>
                    <StorageGate>
                      <MainStack />
                    </StorageGate>
                  </OverlayProvider>
                </ToastProvider>
              </CrashBoundary>
            </PreferencesProvider>
          </QueryClientProvider>
        </AppCoreContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
