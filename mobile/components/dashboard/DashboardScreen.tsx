import type { Barn } from '@fanstead/domain/schemas/barn';
import type { Device } from '@fanstead/domain/schemas/device';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { QueryState } from '@/components/common/QueryState';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { useBarns } from '@/hooks/useBarns';
import { useDevices } from '@/hooks/useDevices';
import { DashboardSkeleton } from '@/skeletons/DashboardSkeleton';
import { AlarmBanner } from './AlarmBanner';
import { BarnChips } from './BarnChips';
import { DashboardHeader } from './DashboardHeader';
import { KeyFigures } from './KeyFigures';
import { SetupPrompt } from './SetupPrompt';
import { TrendCharts } from './TrendCharts';

function FarmOverview({ barns, devices }: { barns: Barn[]; devices: Device[] }): ReactElement {
  const [selectedBarnId, setSelectedBarnId] = useState<string>();
  // The selection returns to the whole farm when its barn is deleted.
  const barnId = barns.find(({ id }) => id === selectedBarnId)?.id;
  return (
    <>
      {barns.length > 1 && <BarnChips barns={barns} barnId={barnId} onChange={setSelectedBarnId} />}
      <AlarmBanner barnId={barnId} />
      <KeyFigures barns={barns} devices={devices} barnId={barnId} />
      <TrendCharts barnId={barnId} />
    </>
  );
}

export function DashboardScreen(): ReactElement {
  const queryClient = useQueryClient();
  const barnsQuery = useBarns();
  const devicesQuery = useDevices();
  return (
    <Screen live header={<DashboardHeader />}>
      <QueryState query={barnsQuery} skeleton={<DashboardSkeleton />}>
        {(barns) => (
          <QueryState query={devicesQuery} skeleton={<DashboardSkeleton />}>
            {(devices) => (
              <ScrollContent onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
                {devices.length > 0 ? (
                  <FarmOverview barns={barns} devices={devices} />
                ) : (
                  <SetupPrompt hasBarns={barns.length > 0} />
                )}
              </ScrollContent>
            )}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
