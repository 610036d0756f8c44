import {
  formatCommandTopic,
  formatStateTopic,
  type CommandMessage,
  type Report,
} from '@fanstead/domain/schemas/nativeProtocol';
import { Aedes } from 'aedes';
import { expect, onTestFinished } from 'vitest';
import { startTcpListener } from './tcpListener';

type TestCommand = Pick<CommandMessage, 'action' | 'value'> & Partial<CommandMessage>;

/** Stands in for the server: records the reports and publishes commands. */
export async function startTestBroker() {
  const messages: { topic: string; report: Report }[] = [];
  let commandCount = 0;
  let maxMessageCount = Infinity;
  const broker = await Aedes.createBroker({
    authorizePublish(_client, { topic, payload }, callback) {
      if (messages.length >= maxMessageCount) return callback(new Error('Cannot store the report'));
      messages.push({ topic, report: JSON.parse(payload.toString()) });
      callback(null);
    },
  });
  onTestFinished(() => broker.close());

  function listReports(hardwareId: string) {
    return messages.filter(({ topic }) => topic === formatStateTopic(hardwareId)).map(({ report }) => report);
  }

  function publishPayload(hardwareId: string, payload: string) {
    const topic = formatCommandTopic(hardwareId);
    broker.publish({ cmd: 'publish', topic, payload, qos: 0, retain: false, dup: false }, () => undefined);
  }

  function publishCommand(hardwareId: string, command: TestCommand) {
    const id = `command-${++commandCount}`;
    publishPayload(hardwareId, JSON.stringify({ id, source: 'user', ...command }));
    return id;
  }

  return {
    ...(await startTcpListener((socket) => broker.handle(socket))),
    listReports,
    publishPayload,
    publishCommand,
    /** Returns the report that answers the command. */
    async sendCommand(hardwareId: string, command: TestCommand) {
      const id = publishCommand(hardwareId, command);
      const findAnswer = () => listReports(hardwareId).find(({ commandId }) => commandId === id);
      await expect.poll(findAnswer).toBeDefined();
      return findAnswer();
    },
    /** After `count` more reports it closes the connection without a PUBACK, like a server without its database. */
    limitStorage(count: number) {
      maxMessageCount = messages.length + count;
    },
  };
}
