import {
  commandMessageSchema,
  formatCommandTopic,
  formatStateTopic,
  parseDeviceTopic,
  type CommandMessage,
  type Report,
} from '@fanstead/domain/schemas/nativeProtocol';
import { SECOND_MS } from '@fanstead/domain/time';
import { connectAsync, type MqttClient } from 'mqtt';
import type { Logger } from 'pino';
import type { Clock } from '../clock';
import type { ServerConfig } from '../config/configSchema';
import { getErrorMessage } from '../getErrorMessage';

const RECONNECT_INTERVAL_MS = 5 * SECOND_MS;
const RESPONSE_TIMEOUT_MS = 15 * SECOND_MS;

export interface ServerLink {
  /** Connects unless connected or recently attempted. Returns true for a new connection. */
  connectIfDue(): Promise<boolean>;
  /** Returns whether the server acknowledged the report, which means that it is stored. */
  publishReport(hardwareId: string, report: Report): Promise<boolean>;
  /** A server that accepts connections but stores nothing controls nothing, so only a PUBACK resets this time. */
  getTimeSinceAcknowledgementMs(): number;
  close(): void;
}

interface ServerLinkOptions {
  server: ServerConfig;
  clock: Clock;
  logger: Logger;
  onCommand(hardwareId: string, command: CommandMessage): void;
}

export function createServerLink({ server, clock, logger, onCommand }: ServerLinkOptions): ServerLink {
  let client: MqttClient | null = null;
  let isClosed = false;
  let nextAttemptAtMs = clock.getUptimeMs();
  let acknowledgedAtMs = clock.getUptimeMs();
  let loggedFailure: string | null = null;

  function logFailure(error: unknown): void {
    const reason = getErrorMessage(error);
    if (reason !== loggedFailure && !isClosed) logger.warn({ reason }, 'The server is unreachable');
    loggedFailure = reason;
  }

  function handleMessage(topic: string, payload: Buffer): void {
    try {
      const hardwareId = parseDeviceTopic(topic, 'command');
      if (hardwareId !== null) onCommand(hardwareId, commandMessageSchema.parse(JSON.parse(payload.toString())));
    } catch (error) {
      logger.warn({ topic, reason: getErrorMessage(error) }, 'Dropped a malformed command');
    }
  }

  /** Any failure ends the connection, which rejects its other pending requests. */
  async function sendRequest(request: (activeClient: MqttClient) => Promise<unknown>): Promise<boolean> {
    const activeClient = client;
    if (!activeClient?.connected) return false;
    const timer = setTimeout(() => activeClient.end(true), RESPONSE_TIMEOUT_MS);
    try {
      await request(activeClient);
      return true;
    } catch (error) {
      logFailure(error);
      activeClient.end(true);
      return false;
    } finally {
      clearTimeout(timer);
    }
  }

  async function connectClient(): Promise<MqttClient> {
    const { url, username, password } = server;
    // The library's own reconnection would resend old reports without `ts`, which the server takes as live.
    const options = {
      username,
      password,
      clientId: 'gateway',
      reconnectPeriod: 0,
      connectTimeout: RESPONSE_TIMEOUT_MS,
    };
    const newClient = await connectAsync(url, options, false);
    newClient.on('message', handleMessage);
    newClient.on('error', logFailure);
    newClient.once('close', () => newClient.end(true));
    return newClient;
  }

  function closeLink(): void {
    isClosed = true;
    client?.end(true);
    client = null;
  }

  return {
    close: closeLink,
    getTimeSinceAcknowledgementMs: () => clock.getUptimeMs() - acknowledgedAtMs,
    async connectIfDue() {
      if (isClosed || client?.connected || clock.getUptimeMs() < nextAttemptAtMs) return false;
      nextAttemptAtMs = clock.getUptimeMs() + RECONNECT_INTERVAL_MS;
      try {
        client = await connectClient();
      } catch (error) {
        logFailure(error);
        return false;
      }
      if (isClosed) closeLink();
      loggedFailure = null;
      logger.info('Connected to the server');
      return sendRequest((activeClient) => activeClient.subscribeAsync(formatCommandTopic('+'), { qos: 1 }));
    },
    async publishReport(hardwareId, report) {
      const isAcknowledged = await sendRequest((activeClient) =>
        activeClient.publishAsync(formatStateTopic(hardwareId), JSON.stringify(report), { qos: 1 }),
      );
      if (isAcknowledged) acknowledgedAtMs = clock.getUptimeMs();
      return isAcknowledged;
    },
  };
}
