import './global.css';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { IncomingLinkProvider } from '@/components/app/IncomingLinkProvider';
import { RootView } from '@/components/app/RootView';
import { SessionScopeProvider } from '@/components/app/SessionScopeProvider';
import { useAppStartup } from '@/components/app/useAppStartup';
import { ToastHost } from '@/components/common/ToastHost';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { PlatformServices } from '@/services/platform/platformServices';

export function App({ platform }: { platform: PlatformServices }): ReactElement | null {
  const services = useAppStartup(platform);
  if (services === null) return null;

  return (
    <StoreProvider store={services.store}>
      <I18nextProvider i18n={services.i18n}>
        <RootView>
          <StatusBar style="dark" />
          <IncomingLinkProvider platform={platform}>
            <SessionScopeProvider services={services}>
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
            </SessionScopeProvider>
          </IncomingLinkProvider>
          <ToastHost />
        </RootView>
      </I18nextProvider>
    </StoreProvider>
  );
}
