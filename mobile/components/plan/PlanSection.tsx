import type { Floor } from '@fanstead/domain/schemas/barn';
import type { Device } from '@fanstead/domain/schemas/device';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useLockDescription } from '@/components/barns/useLockDescription';
import { EditButton } from '@/components/common/EditButton';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { SectionLabel } from '@/components/common/SectionLabel';
import { LOCK_APPEARANCE } from '@/components/devices/deviceAppearance';
import { sizes } from '@/theme/tokens';
import { FloorChips } from './FloorChips';
import { LivePlan } from './LivePlan';
import { selectPlacedDevices, selectUnplacedDevices } from './markerLayout';
import { calculatePlanLayout, MIN_SCALE, PLAN_MARGIN } from './planGeometry';
import { PlanLegend } from './PlanLegend';
import { PlanPlaceholder } from './PlanPlaceholder';
import { UnplacedTray } from './UnplacedTray';
import { usePlanViewport } from './usePlanViewport';

const MIN_PLAN_HEIGHT = 200;

/** The rest of the window stays available for scrolling the page while the plan is zoomed. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.6;

function LockSummary({ device }: { device: Device }): ReactElement | null {
  const description = useLockDescription(device);
  return description === null ? null : <Notice {...LOCK_APPEARANCE} title={device.name} message={description} />;
}

function InlinePlan({ floor, devices }: { floor: Floor; devices: Device[] }): ReactElement {
  const { width, height } = useWindowDimensions();
  const viewport = usePlanViewport(floor);
  if (floor.planImageUrl === null) return <PlanPlaceholder floor={floor} />;

  const maxSize = { width: width - 2 * sizes.gutter, height: height * MAX_WINDOW_HEIGHT_FRACTION };
  const planHeight = calculatePlanLayout(maxSize, floor.widthPx / floor.heightPx).plan.height + 2 * PLAN_MARGIN;
  const lockedDevices = selectPlacedDevices(devices, floor.id).filter((device) => device.maintenanceLock);
  return (
    <>
      <View className="overflow-hidden rounded-card" style={{ height: Math.max(planHeight, MIN_PLAN_HEIGHT) }}>
        <LivePlan
          floorId={floor.id}
          planImageUrl={floor.planImageUrl}
          devices={devices}
          viewport={viewport}
          isPanEnabled={viewport.settledScale > MIN_SCALE}
        />
      </View>
      <PlanLegend devices={devices} />
      {lockedDevices.map((device) => (
        <LockSummary key={device.id} device={device} />
      ))}
    </>
  );
}

/** The plan within the scrolling page of a barn. */
export function PlanSection({ floors, devices }: { floors: Floor[]; devices: Device[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedFloorId, setSelectedFloorId] = useState<string | null>(null);
  const floor = floors.find(({ id }) => id === selectedFloorId) ?? floors[0];
  if (floor === undefined) return null;

  const routeParams = { barnId: floor.barnId, floorId: floor.id };
  const actions = floor.planImageUrl !== null && (
    <View className="flex-row gap-2">
      <EditButton label={t('plan.edit')} onPress={() => navigation.navigate('PlanEditor', routeParams)} />
      <IconButton icon="expand" label={t('plan.fullScreen')} onPress={() => navigation.navigate('Plan', routeParams)} />
    </View>
  );
  return (
    <>
      <SectionLabel label={t('plan.title')} action={actions} />
      <FloorChips floors={floors} selectedId={floor.id} onSelect={setSelectedFloorId} />
      <InlinePlan key={floor.planImageUrl ?? floor.id} floor={floor} devices={devices} />
      <UnplacedTray
        devices={selectUnplacedDevices(devices)}
        onPress={(deviceId) => navigation.navigate('DeviceDetail', { deviceId })}
      />
    </>
  );
}
