import { getValveIds } from '@fanstead/domain/programs/programDevices';
import type { Device } from '@fanstead/domain/schemas/device';
import type { Program } from '@fanstead/domain/schemas/program';
import { useTranslation } from 'react-i18next';
import { useDevices } from '@/hooks/useDevices';
import { useFanGroups } from '@/hooks/useFanGroups';

interface ProgramDevices {
  fans: Device[];
  sensors: Device[];
  valves: Device[];
  /** The name of the group or of the only fan, or else the number of fans. undefined while the group loads. */
  targetName: string | undefined;
}

export function useProgramDevices(program: Program): ProgramDevices {
  const { t } = useTranslation();
  const devices = useDevices().data ?? [];
  const group = useFanGroups().data?.find(({ id }) => id === program.targetGroupId);

  function findDevices(ids: string[]): Device[] {
    return devices.filter(({ id }) => ids.includes(id));
  }

  const fans = findDevices(group?.fanIds ?? program.targetFanIds);
  const fanText = fans.length === 1 ? fans[0]?.name : t('barns.fanCount', { count: program.targetFanIds.length });
  return {
    fans,
    sensors: findDevices(program.sensorIds),
    valves: findDevices(getValveIds(program)),
    targetName: program.targetGroupId === null ? fanText : group?.name,
  };
}
