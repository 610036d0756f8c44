import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '@/components/common/ErrorState';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { useIsOnline } from '@/hooks/useConnection';
import { useSessionScope } from '@/hooks/useSessionScope';

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { queryClient } = useSessionScope();
  const isOnline = useIsOnline();

  function retryRendering(): void {
    // A cached record that caused the error would cause it again. Offline, the cache cannot be replaced.
    if (isOnline) void queryClient.resetQueries();
    onRetry();
  }

  return (
    <Screen>
      <ScrollContent>
        <ErrorState message={t('errors.crash')} onRetry={retryRendering} />
      </ScrollContent>
    </Screen>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (this.state.hasError) return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
    return this.props.children;
  }
}
