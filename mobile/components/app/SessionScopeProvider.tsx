import { useReactQueryDevTools } from '@dev-plugins/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { SessionScopeContext } from '@/hooks/useSessionScope';
import type { AppServices } from '@/services/appServices';
import { createSessionScope } from '@/services/sessionScope';
import { useAppSelector } from '@/store/hooks';
import { selectScopeKey } from '@/store/sessionSlice';
import { CommandFeedback } from './CommandFeedback';
import { RealtimeSync } from './RealtimeSync';

type Props = PropsWithChildren<{ services: AppServices }>;

function ScopeInstance({ services, children }: Props): ReactElement {
  const [scope] = useState(() => createSessionScope(services));
  const companyId = useAppSelector((state) => state.session.activeCompanyId);
  // The package exports an empty function in production builds.
  useReactQueryDevTools(scope.queryClient);

  return (
    <SessionScopeContext value={scope}>
      <PersistQueryClientProvider client={scope.queryClient} persistOptions={scope.persistOptions}>
        {companyId !== null && <RealtimeSync companyId={companyId} />}
        <CommandFeedback />
        {children}
      </PersistQueryClientProvider>
    </SessionScopeContext>
  );
}

/** Remounts `children` with a new API client, query cache and socket when the user or the company changes. */
export function SessionScopeProvider(props: Props): ReactElement {
  const scopeKey = useAppSelector(selectScopeKey);
  return <ScopeInstance key={scopeKey} {...props} />;
}
