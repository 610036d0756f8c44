import { useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useBarns } from '@/hooks/useBarns';
import { useDevices } from '@/hooks/useDevices';
import { useSessionScope } from '@/hooks/useSessionScope';
import { startRealtimeSync } from '@/services/realtime/startRealtimeSync';

export function RealtimeSync({ companyId }: { companyId: string }): null {
  const scope = useSessionScope();
  const isRestoringCache = useIsRestoring();
  // Barns and devices are cached for offline use even if the user has not opened their screens.
  useBarns();
  useDevices();

  useEffect(() => {
    if (!isRestoringCache) return startRealtimeSync(scope, companyId);
  }, [scope, companyId, isRestoringCache]);

  return null;
}
