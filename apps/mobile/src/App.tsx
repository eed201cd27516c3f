import '@configs/i18n';

import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@components/shell/ErrorBoundary';
import { UpdateBanner } from '@components/shell/UpdateBanner';
import { Toaster } from '@components/ui/Toaster';
import { watchDevice } from '@configs/deviceSignals';
import { persistOptions, queryClient } from '@configs/queryClient';
import { DisciplineLooksProvider } from '@contexts/DisciplineLooks';
import { WordingProvider } from '@contexts/Wording';
import { useCenterSync } from '@hooks/useCenter';
import { dropRemindersOnLeaving } from '@hooks/useReminders';
import { useStartup } from '@hooks/useStartup';
import { RootNavigator } from '@routes/RootNavigator';
import { sendSignOutsWhenOnline } from '@services/signOuts.service';

watchDevice();
dropRemindersOnLeaving();
sendSignOutsWhenOnline();

function Restored(): ReactElement {
  useCenterSync();
  return (
    <ErrorBoundary>
      <UpdateBanner />
      <DisciplineLooksProvider>
        <RootNavigator />
      </DisciplineLooksProvider>
    </ErrorBoundary>
  );
}

export function App(): ReactNode {
  if (!useStartup()) return null;
  return (
    <SafeAreaProvider>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <StatusBar style="dark" />
        <WordingProvider>
          <Restored />
          <Toaster />
        </WordingProvider>
      </PersistQueryClientProvider>
    </SafeAreaProvider>
  );
}
