import type { Driver, DriverConnection } from './driver';
import { createNativeDriver } from './nativeDriver';

export function createDriver(connection: DriverConnection): Driver {
  return createNativeDriver(connection);
}
