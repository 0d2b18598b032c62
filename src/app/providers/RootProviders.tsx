import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '../../services/cache';
import { useSession } from '../../services/session';
import { DialogHost } from '../../shared/components/dialog';
import { ToastHost } from '../../shared/components/ui';
import { CalendarProvider } from '../../shared/hooks';
import { colors } from '../../theme';
import { CrashBoundary } from '../CrashBoundary';

interface RootProvidersProps {
  children: ReactNode;
}

export function RootProviders({ children }: RootProvidersProps): ReactElement {
  const { company } = useSession();
  return (
    <SafeAreaProvider style={styles.app}>
      <StatusBar barStyle="dark-content" />
      <CrashBoundary>
        <QueryClientProvider client={queryClient}>
          <CalendarProvider company={company}>
            {children}
            <DialogHost />
            <ToastHost />
          </CalendarProvider>
        </QueryClientProvider>
      </CrashBoundary>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  app: { backgroundColor: colors.page },
});
