import { groupByKey, indexById } from '@fanstead/domain/collections';
import type { Device } from '@fanstead/domain/schemas/device';
import type { ProgramTestResult, SimulatedCommand } from '@fanstead/domain/schemas/programTest';
import { MINUTE_MS, SECOND_MS } from '@fanstead/domain/time';
import type { TFunction } from 'i18next';
import type { Formatter } from '@/i18n/formatter';

export interface CommandRow {
  id: string;
  isValve: boolean;
  deviceText: string;
  actionText: string;
  timeText: string;
}

interface RowContext {
  devicesById: Map<string, Device>;
  t: TFunction;
  formatter: Formatter;
}

function describeAction(
  { deviceId, action, value }: SimulatedCommand,
  { devicesById, t, formatter }: RowContext,
): string {
  const device = devicesById.get(deviceId);
  if (action === 'sprinklerRun') return t('deviceControls.runFor', { duration: t('units.minutes', { value }) });
  if (action === 'off')
    return device?.type === 'sprinkler' ? t('commandHistory.closeValve') : t('commandHistory.switchOff');
  const speed = formatter.formatPercent(value);
  return device?.speedControl === false ? t('programTest.setRelay', { speed }) : t('programTest.setSpeed', { speed });
}

function createRow(command: SimulatedCommand, timeText: string, context: RowContext): CommandRow {
  const device = context.devicesById.get(command.deviceId);
  return {
    id: `${command.ts} ${command.deviceId}`,
    isValve: device?.type === 'sprinkler',
    deviceText: device?.name ?? '',
    actionText: describeAction(command, context),
    timeText,
  };
}

function describeDelay(delayMs: number, { t, formatter }: RowContext): string {
  if (delayMs === 0) return t('programTest.atOnce');
  // Relay starts are half a second apart, which `formatDuration` would round.
  const secondsText = t('units.seconds', { value: formatter.formatNumber(delayMs / SECOND_MS, 1) });
  return t('programTest.afterDelay', {
    duration: delayMs < MINUTE_MS ? secondsText : formatter.formatDuration(delayMs),
  });
}

function createTemperatureRows(commands: SimulatedCommand[], context: RowContext): CommandRow[] {
  const startMs = Date.parse(commands[0]?.ts ?? '');
  return commands.map((command) =>
    createRow(command, describeDelay(Date.parse(command.ts) - startMs, context), context),
  );
}

/** The fans that get the same command in one cycle share a row. */
function createHistoryRows(commands: SimulatedCommand[], startMs: number, context: RowContext): CommandRow[] {
  const groups = groupByKey(commands, ({ ts, action, value, deviceId }) => {
    const device = context.devicesById.get(deviceId);
    const cycleIndex = Math.floor((Date.parse(ts) - startMs) / MINUTE_MS);
    return [cycleIndex, action, value, device?.type === 'fan' ? device.speedControl : deviceId].join();
  });
  return [...groups.values()].flatMap(([command, ...otherCommands]) => {
    if (!command) return [];
    const row = createRow(command, context.formatter.formatTime(command.ts), context);
    if (otherCommands.length === 0) return row;
    return { ...row, deviceText: context.t('barns.fanCount', { count: otherCommands.length + 1 }) };
  });
}

export function createCommandRows(
  { commands, history }: ProgramTestResult,
  devices: Device[],
  t: TFunction,
  formatter: Formatter,
): CommandRow[] {
  const context = { devicesById: indexById(devices), t, formatter };
  return history
    ? createHistoryRows(commands, Date.parse(history.startedAt), context)
    : createTemperatureRows(commands, context);
}
