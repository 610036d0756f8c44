import type { Protocol } from '@fanstead/domain/schemas/controller';
import type { CommandMessage } from '@fanstead/domain/schemas/nativeProtocol';
import { createManualClock } from '../../../testing/manualClock';
import { createDriver } from '../createDriver';

/** A driver without a broker. */
export function createTestDriver(protocol: Protocol) {
  const clock = createManualClock(0);
  const messages: { topic: string; payload: string }[] = [];
  const driver = createDriver({
    controller: { id: 'controller', companyId: 'company', protocol, username: 'module' },
    clock,
    publishMessage: (topic, payload) => messages.push({ topic, payload }),
  });
  return {
    driver,
    clock,
    /** Returns and removes the messages that the driver has published. */
    takeMessages: () => messages.splice(0),
    /** Returns the decoded reports by hardware id. */
    decodeJson(topic: string, fields: object) {
      const reports = driver.decodeMessage(topic, JSON.stringify(fields));
      return Object.fromEntries(reports.map(({ hardwareId, report }) => [hardwareId, report]));
    },
    sendCommand(hardwareId: string, command: Pick<CommandMessage, 'action' | 'value'>) {
      const deviceType = command.action === 'sprinklerRun' ? 'sprinkler' : 'fan';
      driver.sendCommand({ hardwareId, deviceType, message: { id: 'command-1', source: 'user', ...command } });
    },
  };
}
