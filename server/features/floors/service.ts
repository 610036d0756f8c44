import { DomainError } from '@fanstead/domain/errors';
import type { Floor } from '@fanstead/domain/schemas/barn';
import type { DevicePosition } from '@fanstead/domain/schemas/deviceSetup';
import type { ServerContext } from '../../context';
import { getBarnRow } from '../barns/repository';
import { changeRecords } from '../changeRecords';
import { assertDevicesInBarn } from '../devices/deviceReferences';
import { clearFloorPositions, updateDevicePositions } from '../devices/repository';
import { convertPlanImage } from './planImage';
import { deleteFloorRow, findFloors, getFloor, insertFloorRow, replacePlanImage, updateFloorLabel } from './repository';

export function createFloor(context: ServerContext, companyId: string, barnId: string, label: string): Promise<Floor> {
  return changeRecords(context, companyId, ['barns'], async (transaction) => {
    const barn = await getBarnRow(transaction, companyId, barnId);
    const floorId = await insertFloorRow(transaction, companyId, barn.id, label);
    return getFloor(transaction, companyId, floorId);
  });
}

export function renameFloor(context: ServerContext, companyId: string, floorId: string, label: string): Promise<Floor> {
  return changeRecords(context, companyId, ['barns'], async (transaction) => {
    await updateFloorLabel(transaction, companyId, floorId, label);
    return getFloor(transaction, companyId, floorId);
  });
}

export function deleteFloor(context: ServerContext, companyId: string, floorId: string): Promise<void> {
  return changeRecords(context, companyId, ['barns', 'devices'], async (transaction) => {
    const { barnId } = await getFloor(transaction, companyId, floorId);
    const floors = await findFloors(transaction, companyId, { barnId });
    if (floors.length === 1) throw new DomainError('lastFloor', `floor ${floorId} is the only floor of its barn`);
    await clearFloorPositions(transaction, companyId, floorId);
    await deleteFloorRow(transaction, companyId, floorId);
  });
}

/** Positions are fractions of the image, so they remain valid for the new plan. */
export async function savePlan(
  context: ServerContext,
  companyId: string,
  floorId: string,
  file: Buffer,
): Promise<Floor> {
  const image = await convertPlanImage(file);
  return changeRecords(context, companyId, ['barns'], async (transaction) => {
    await replacePlanImage(transaction, companyId, floorId, image);
    return getFloor(transaction, companyId, floorId);
  });
}

export function savePositions(
  context: ServerContext,
  companyId: string,
  floorId: string,
  positions: DevicePosition[],
): Promise<void> {
  return changeRecords(context, companyId, ['devices'], async (transaction) => {
    const { barnId } = await getFloor(transaction, companyId, floorId);
    const deviceIds = positions.map(({ deviceId }) => deviceId);
    await assertDevicesInBarn(transaction, companyId, barnId, deviceIds);
    await updateDevicePositions(transaction, companyId, floorId, positions);
  });
}
