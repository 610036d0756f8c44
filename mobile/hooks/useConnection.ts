import type { ConnectionStatus } from '@/store/connectionSlice';
import { useAppSelector } from '@/store/hooks';

/** Without an active company there is no socket: the status is `online`, and each request reports its own failure. */
export function useConnectionStatus(): ConnectionStatus {
  return useAppSelector((state) => (state.session.activeCompanyId === null ? 'online' : state.connection.status));
}

export function useIsOnline(): boolean {
  return useConnectionStatus() === 'online';
}

/** Returns the server time at which the cached data was last current; null while online and without cached data. */
export function useLastSyncMs(): number | null {
  return useAppSelector((state) => state.connection.lastSyncMs);
}
