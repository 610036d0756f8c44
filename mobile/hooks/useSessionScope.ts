import { createContext, use } from 'react';
import type { SessionScope } from '@/services/sessionScope';

export const SessionScopeContext = createContext<SessionScope | null>(null);

export function useSessionScope(): SessionScope {
  const scope = use(SessionScopeContext);
  if (scope === null) throw new Error('useSessionScope must be called below SessionScopeProvider');
  return scope;
}
