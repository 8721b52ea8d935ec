import {QueryClientProvider} from '@tanstack/react-query';
import {useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import AppNavigator from './AppNavigator';
import ErrorBoundary from './components/layout/ErrorBoundary';
import {createQueryClient} from './data/queries/createQueryClient';
import SyncProvider from './data/sync/SyncProvider';
import LaunchGate from './pages/LaunchPage/LaunchGate';
import ReduceMotionProvider from './styles/ReduceMotionProvider';

export default function App({services}) {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <ReduceMotionProvider>
            <QueryClientProvider client={queryClient}>
              <LaunchGate services={services}>
                <ErrorBoundary>
                  <SyncProvider>
                    <AppNavigator />
                  </SyncProvider>
                </ErrorBoundary>
              </LaunchGate>
            </QueryClientProvider>
          </ReduceMotionProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
