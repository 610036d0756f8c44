import type { ControllerStatus } from '@fanstead/domain/schemas/controller';
import { formatTimestamp } from '@fanstead/domain/time';
import type { ServerContext } from '../context';
import type { ControllerIdentity, DeviceCommand, Driver } from './drivers/driver';
import { createMessageThrottle } from './messageThrottle';
import type { MessageThrottle } from './messageThrottle';

const MAX_CONNECTIONS_PER_CONTROLLER = 4;
const MAX_REASON_LENGTH = 300;

export interface ControllerConnection {
  controller: ControllerIdentity;
  clientId: string;
  driver: Driver;
  disconnect(): void;
}

interface ControllerEntry extends Omit<ControllerStatus, 'connected'> {
  connections: Set<ControllerConnection>;
  throttleMessage: MessageThrottle;
}

/** The open MQTT connections and the message counters of each controller. */
export interface ControllerConnections {
  /** Returns false when the controller already holds its maximum of connections. */
  addConnection(connection: ControllerConnection): boolean;
  removeConnection(connection: ControllerConnection): void;
  /** Counts one message against the controller's rate limit and returns the delay that it incurs, in ms. */
  throttleMessage(controllerId: string): number;
  recordRejection(controllerId: string, reason: string): void;
  getStatus(controllerId: string): ControllerStatus;
  sendCommand(controllerId: string, command: DeviceCommand): void;
  /** Call it after the commit that deletes a controller or replaces its password. */
  disconnectController(controllerId: string): void;
  /** Rises with each `disconnectController`, so that a credential lookup can notice a concurrent revocation. */
  getRevocationCount(): number;
}

export function createControllerConnections({
  clock,
  logger,
  realtime,
}: Pick<ServerContext, 'clock' | 'logger' | 'realtime'>): ControllerConnections {
  const entries = new Map<string, ControllerEntry>();
  let revocationCount = 0;

  function getEntry(controllerId: string): ControllerEntry {
    let entry = entries.get(controllerId);
    if (!entry) {
      const throttleMessage = createMessageThrottle();
      entry = { connections: new Set(), throttleMessage, rejectedMessageCount: 0, lastRejection: null };
      entries.set(controllerId, entry);
    }
    return entry;
  }

  function recordRejection(controllerId: string, fullReason: string): void {
    const entry = getEntry(controllerId);
    const reason = fullReason.slice(0, MAX_REASON_LENGTH);
    entry.rejectedMessageCount += 1;
    entry.lastRejection = { reason, rejectedAt: formatTimestamp(clock.getTimeMs()) };
    logger.warn({ controllerId, reason }, 'MQTT message rejected');
  }

  return {
    addConnection(connection) {
      const { controller, clientId } = connection;
      const { connections } = getEntry(controller.id);
      // A connection with the same client id is about to be replaced by this one.
      const otherCount = [...connections].filter((other) => other.clientId !== clientId).length;
      if (otherCount >= MAX_CONNECTIONS_PER_CONTROLLER) {
        recordRejection(controller.id, `the credential already holds ${MAX_CONNECTIONS_PER_CONTROLLER} connections`);
        return false;
      }
      connections.add(connection);
      if (connections.size === 1) realtime.publishRecordsChanged(controller.companyId, ['controllers']);
      return true;
    },
    removeConnection(connection) {
      const { connections } = getEntry(connection.controller.id);
      const wasLast = connections.delete(connection) && connections.size === 0;
      if (wasLast) realtime.publishRecordsChanged(connection.controller.companyId, ['controllers']);
    },
    throttleMessage: (controllerId) => getEntry(controllerId).throttleMessage(performance.now()),
    recordRejection,
    getStatus(controllerId) {
      const { connections, rejectedMessageCount, lastRejection } = getEntry(controllerId);
      return { connected: connections.size > 0, rejectedMessageCount, lastRejection };
    },
    sendCommand(controllerId, command) {
      for (const { driver } of getEntry(controllerId).connections) driver.sendCommand(command);
    },
    disconnectController(controllerId) {
      revocationCount += 1;
      for (const connection of getEntry(controllerId).connections) connection.disconnect();
    },
    getRevocationCount: () => revocationCount,
  };
}
