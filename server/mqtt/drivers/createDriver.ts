import type { Protocol } from '@fanstead/domain/schemas/controller';
import type { Driver, DriverConnection } from './driver';
import { createNativeDriver } from './nativeDriver';
import { createShellyDriver } from './shelly/shellyDriver';
import { createTasmotaDriver } from './tasmota/tasmotaDriver';

const DRIVER_FACTORIES: Record<Protocol, (connection: DriverConnection) => Driver> = {
  native: createNativeDriver,
  tasmota: createTasmotaDriver,
  shelly: createShellyDriver,
};

export function createDriver(connection: DriverConnection): Driver {
  return DRIVER_FACTORIES[connection.controller.protocol](connection);
}
