import type { DeviceType } from '@fanstead/domain/schemas/device';
import type { DiscoveredDevice } from '@fanstead/domain/schemas/deviceSetup';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { PickerDialog } from '@/components/common/PickerDialog';
import { useDiscoveredDevices } from './useDiscoveredDevices';

function canServeAs(unit: DiscoveredDevice, type: DeviceType): boolean {
  const isRelay = unit.type === null;
  return unit.conflictingDeviceId === null && (isRelay ? type !== 'sensor' : unit.type === type);
}

interface DiscoveredUnitPickerProps {
  type: DeviceType;
  onSelect: (unit: DiscoveredDevice) => void;
}

/** Offers the discovered units that suit `type`, so that a hardware id need not be typed. */
export function DiscoveredUnitPicker({ type, onSelect }: DiscoveredUnitPickerProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const units = useDiscoveredDevices().data?.filter((unit) => canServeAs(unit, type)) ?? [];
  const unitsByHardwareId = new Map(units.map((unit) => [unit.hardwareId, unit]));
  if (units.length === 0) return null;

  function selectUnit(hardwareId: string): void {
    const unit = unitsByHardwareId.get(hardwareId);
    if (unit) onSelect(unit);
  }

  return (
    <>
      <Button
        compact
        variant="outline"
        icon="search"
        label={t('controllers.showFoundDevices', { deviceCount: unitsByHardwareId.size })}
        onPress={() => setIsOpen(true)}
      />
      <PickerDialog
        visible={isOpen}
        title={t('deviceSetup.found')}
        options={[...unitsByHardwareId.keys()].map((hardwareId) => ({ value: hardwareId, label: hardwareId }))}
        value={null}
        onSelect={selectUnit}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
