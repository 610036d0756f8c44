import type { DeviceType } from '@fanstead/domain/schemas/device';
import { useTranslation } from 'react-i18next';
import type { Option } from '@/components/common/option';
import { useDevices } from '@/hooks/useDevices';
import { useFanGroups } from '@/hooks/useFanGroups';
import type { DeviceOptions } from './formValues';

/** Returns a function that lists a barn's groups and devices. A device of another active program says so. */
export function useDeviceOptions(programId: string | undefined): (barnId: string | null) => DeviceOptions {
  const { t } = useTranslation();
  const devices = useDevices().data ?? [];
  const groups = useFanGroups().data ?? [];

  function listDevices(barnId: string | null, type: DeviceType): Option<string>[] {
    return devices
      .filter((device) => device.barnId === barnId && device.type === type)
      .map(({ id, name, activeProgram }) => {
        const isTaken = activeProgram !== null && activeProgram.id !== programId;
        return {
          value: id,
          label: name,
          description: isTaken ? t('programEditor.controlledBy', { name: activeProgram.name }) : undefined,
        };
      });
  }

  return (barnId) => ({
    groups: groups
      .filter((group) => group.barnId === barnId)
      .map(({ id, name, fanIds }) => ({
        value: id,
        label: name,
        description: t('barns.fanCount', { count: fanIds.length }),
      })),
    fans: listDevices(barnId, 'fan'),
    sensors: listDevices(barnId, 'sensor'),
    valves: listDevices(barnId, 'sprinkler'),
  });
}
