import type { Protocol } from '@fanstead/domain/schemas/controller';
import type { DeviceType } from '@fanstead/domain/schemas/device';
import type { CommandMessage, Report } from '@fanstead/domain/schemas/nativeProtocol';
import type { Clock } from '../../time/clock';

/** What a credential authenticates. */
export interface ControllerIdentity {
  id: string;
  companyId: string;
  protocol: Protocol;
  username: string;
}

export interface DeviceReport {
  hardwareId: string;
  report: Report;
}

export interface DeviceCommand {
  hardwareId: string;
  deviceType: DeviceType;
  message: CommandMessage;
}

/** One MQTT connection, as its driver sees it. */
export interface DriverConnection {
  controller: ControllerIdentity;
  clock: Clock;
  /** Sends one QoS 0 message to this connection only. */
  publishMessage(topic: string, payload: string): void;
}

/** Translates between one connection's messages and native reports and commands. */
export interface Driver {
  handleSubscription(topicFilter: string): void;
  /** Throws for a malformed message; the error's message becomes the rejection reason. */
  decodeMessage(topic: string, payload: string): DeviceReport[];
  /** Called on every connection of the device's controller. A connection that does not serve the device ignores it. */
  sendCommand(command: DeviceCommand): void;
  close(): void;
}
