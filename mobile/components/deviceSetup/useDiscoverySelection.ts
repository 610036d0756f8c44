import type { DiscoveredDevice } from '@fanstead/domain/schemas/deviceSetup';
import { useCallback, useState } from 'react';

export interface DiscoverySelection {
  isSelected: (device: DiscoveredDevice) => boolean;
  setSelected: (devices: DiscoveredDevice[], isSelected: boolean) => void;
}

/** A hardware id is unique in a company, so selecting it for one controller deselects it for another. */
export function useDiscoverySelection(): DiscoverySelection {
  const [controllerIdsByHardwareId, setControllerIdsByHardwareId] = useState(new Map<string, string>());

  const setSelected = useCallback((devices: DiscoveredDevice[], isSelected: boolean) => {
    setControllerIdsByHardwareId((previous) => {
      const next = new Map(previous);
      for (const { hardwareId, controllerId } of devices) {
        if (isSelected) next.set(hardwareId, controllerId);
        else next.delete(hardwareId);
      }
      return next;
    });
  }, []);

  return {
    isSelected: ({ hardwareId, controllerId }) => controllerIdsByHardwareId.get(hardwareId) === controllerId,
    setSelected,
  };
}
