import type { DriveProfile, Profile, RelayProfile, SensorProfile } from '../profiles/profileSchema';
import type { ConfigIssue } from './configIssues';
import type { DeviceEntry } from './configSchema';

export interface ValveRegisterMap {
  kind: 'valve';
  coilAddress: number;
  timer: NonNullable<RelayProfile['timer']>;
}

/** A profile with the device's own channel and scale applied. */
export type RegisterMap = DriveProfile | SensorProfile | ValveRegisterMap | { kind: 'relayFan'; coilAddress: number };

const INAPPLICABLE_KEYS = {
  drive: ['channel', 'type'],
  relay: ['fullScale'],
  sensor: ['channel', 'type', 'fullScale'],
} as const;

function resolveRelay({ channel, type }: DeviceEntry, profile: RelayProfile): RegisterMap | ConfigIssue {
  if (channel === undefined || channel > profile.channelCount) {
    return { path: ['channel'], message: `must be in the range 1..${profile.channelCount} for this relay profile` };
  }
  if (type === undefined) return { path: ['type'], message: 'must be fan or sprinkler for a relay profile' };
  const coilAddress = profile.coilAddress + channel - 1;
  if (type === 'fan') return { kind: 'relayFan', coilAddress };
  if (profile.timer === undefined) {
    return { path: ['profile'], message: 'has no timer, which a sprinkler needs to close by itself' };
  }
  return { kind: 'valve', coilAddress, timer: { ...profile.timer, address: profile.timer.address + channel - 1 } };
}

/** Returns the register map of `entry`, or the issue with a path relative to `entry`. */
export function resolveDevice(entry: DeviceEntry, profiles: Map<string, Profile>): RegisterMap | ConfigIssue {
  const profile = profiles.get(entry.profile);
  if (profile === undefined) {
    const names = [...profiles.keys()].join(', ');
    return { path: ['profile'], message: `must be one of ${names} (found ${JSON.stringify(entry.profile)})` };
  }
  const inapplicableKey = INAPPLICABLE_KEYS[profile.kind].find((key) => entry[key] !== undefined);
  if (inapplicableKey) return { path: [inapplicableKey], message: `does not apply to a ${profile.kind} profile` };
  switch (profile.kind) {
    case 'drive':
      return {
        ...profile,
        setpoint: { ...profile.setpoint, fullScale: entry.fullScale ?? profile.setpoint.fullScale },
      };
    case 'relay':
      return resolveRelay(entry, profile);
    case 'sensor':
      return profile;
  }
}
