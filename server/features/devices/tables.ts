import type { Protocol } from '@fanstead/domain/schemas/controller';
import type { DeviceType } from '@fanstead/domain/schemas/device';
import type { Generated } from 'kysely';

export interface DeviceTables {
  controllers: {
    id: Generated<string>;
    companyId: string;
    name: string;
    protocol: Protocol;
    username: string;
    passwordHash: string;
    createdAt: string;
  };
  devices: {
    id: Generated<string>;
    companyId: string;
    barnId: string;
    floorId: string | null;
    controllerId: string | null;
    type: DeviceType;
    name: string;
    hardwareId: string;
    posX: number | null;
    posY: number | null;
    ratedPowerW: number | null;
    maxRpm: number | null;
    speedControl: Generated<boolean>;
    createdAt: string;
  };
}
