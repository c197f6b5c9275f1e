import AsyncStorage from '@react-native-async-storage/async-storage';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ui/ToastHost';
import { useHeartbeat } from '@/hooks/useHeartbeat';
import { useSplash } from '@/hooks/useSplash';
import { ThemeProvider } from '@/hooks/useTheme';
import { launch, useLaunch } from '@/stores/launch';

import { CrashBoundary } from './CrashBoundary';
import { ObstacleScreen } from './ObstacleScreen';
import { RootNavigator } from './RootNavigator';

export function start(): Promise<void> {
  return launch(AsyncStorage);
}

export function App(): ReactElement | null {
  const status = useLaunch((state) => state.status);
  useHeartbeat();
  const canDraw = useSplash(status === 'loading');
  if (!canDraw) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <StatusBar style="auto" />
        {status === 'ready' && (
          <CrashBoundary>
            <RootNavigator />
          </CrashBoundary>
        )}
        {status !== 'ready' && status !== 'loading' && (
          <ObstacleScreen cause={status} onRetry={start} />
        )}
        <ToastHost />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
