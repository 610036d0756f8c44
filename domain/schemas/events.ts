import { z } from 'zod';
import type { Alarm } from './alarm';
import type { Command } from './command';
import { idSchema } from './common';
import type { Device, DeviceState } from './device';
import type { Program } from './program';

/** A REST collection, named after its route. The app uses the same name as the first element of a query key. */
export type Collection =
  | 'barns'
  | 'devices'
  | 'discovered-devices'
  | 'controllers'
  | 'groups'
  | 'programs'
  | 'members'
  | 'invitations'
  | 'memberships';

/** The payload of each Socket.IO event that the server sends. */
export interface ServerEvents {
  deviceState: DeviceState;
  command: Command;
  alarm: Alarm;
  programState: Program;
  /** The override, valve deadline or maintenance lock of a device changed. */
  device: Device;
  /** Records of these collections were created, edited or deleted. */
  recordsChanged: { collections: Collection[] };
}

export const socketAuthSchema = z.object({ token: z.string(), companyId: idSchema });
export const subscribeEventSchema = z.object({ barnId: idSchema.nullable() });
