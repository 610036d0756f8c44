import type { Floor } from '@fanstead/domain/schemas/barn';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBarnDevices } from '@/components/barns/useBarnDevices';
import { RecordState } from '@/components/common/RecordState';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import type { ScreenProps } from '@/navigation/types';
import { FloorChips } from './FloorChips';
import { LivePlan } from './LivePlan';
import { PlanLegend } from './PlanLegend';
import { PlanPlaceholder } from './PlanPlaceholder';
import { usePlanScreen } from './usePlanScreen';
import { usePlanViewport } from './usePlanViewport';
import { ZoomButtons } from './ZoomButtons';

function FullScreenPlan({ floor }: { floor: Floor }): ReactElement {
  const devices = useBarnDevices(floor.barnId);
  const viewport = usePlanViewport(floor);
  if (floor.planImageUrl === null) {
    return (
      <ScrollContent>
        <PlanPlaceholder floor={floor} />
      </ScrollContent>
    );
  }
  return (
    <View className="flex-1">
      <LivePlan
        floorId={floor.id}
        planImageUrl={floor.planImageUrl}
        devices={devices}
        viewport={viewport}
        isPanEnabled
      />
      <View className="flex-row items-center gap-3 px-gutter py-3">
        <PlanLegend devices={devices} />
        <ZoomButtons viewport={viewport} />
      </View>
    </View>
  );
}

export function PlanScreen({ route, navigation }: ScreenProps<'Plan'>): ReactElement {
  const { barnsQuery, barn, floor } = usePlanScreen(route.params);
  return (
    <Screen live title={barn?.name}>
      <View className="px-gutter">
        <FloorChips
          floors={barn?.floors ?? []}
          selectedId={route.params.floorId}
          onSelect={(floorId) => navigation.setParams({ floorId })}
        />
      </View>
      <RecordState query={barnsQuery} record={floor}>
        {(record) => <FullScreenPlan key={record.planImageUrl ?? record.id} floor={record} />}
      </RecordState>
    </Screen>
  );
}
