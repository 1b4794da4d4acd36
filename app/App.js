import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './src/api/queryClient';
import { hideSplash, keepSplash } from './src/config/splash';
import { useConnectionWatch } from './src/hooks/useConnectionWatch';
import { useLiveUpdates } from './src/hooks/useLiveUpdates';
import { useWithdrawalRetries } from './src/hooks/useReleasing';
import { useStartUp } from './src/hooks/useStartUp';
import { Toasts } from './src/navigation/LaterScreen';
import { Screens } from './src/navigation/Screens';

keepSplash();

const Started = () => {
  useEffect(() => void hideSplash(), []);
  useConnectionWatch();
  useLiveUpdates();
  useWithdrawalRetries();
  return <Screens />;
};

export const App = () => (
  <SafeAreaProvider>
    <QueryClientProvider client={queryClient}>
      <StatusBar style="light" />
      {useStartUp() && <Started />}
      <Toasts />
    </QueryClientProvider>
  </SafeAreaProvider>
);
