import type { TempUnit } from '@fanstead/domain/schemas/common';
import type { ProgramDefinition, Schedule } from '@fanstead/domain/schemas/program';
import {
  convertDifferenceFromCelsius,
  convertDifferenceToCelsius,
  convertFromCelsius,
  convertToCelsius,
} from '@fanstead/domain/units';
import type { Option } from '@/components/common/option';
import { ISO_WEEKDAYS } from '../describeSchedule';

/** The value of a number field: null while it is blank. */
type NumberValue = number | null;

export interface RuleValues {
  thresholdC: NumberValue;
  speedPct: NumberValue;
}

/** The sections that a switch turns on. They keep their values while they are off. */
interface SectionValues {
  schedule: Schedule;
  sprinkler: {
    deviceId: string | null;
    additionalDeviceIds: string[];
    aboveC: NumberValue;
    runMin: NumberValue;
    cooldownMin: NumberValue;
  };
  outsideScheduleRules: RuleValues[];
  minimumVentilation: { speedPct: NumberValue; runMin: NumberValue; intervalMin: NumberValue };
}

interface BaseValues {
  name: string;
  barnId: string | null;
  targetGroupId: string | null;
  targetFanIds: string[];
  sensorIds: string[];
  rules: RuleValues[];
  failSafeSpeedPct: NumberValue;
  hysteresisC: NumberValue;
}

/** The field names are those of the request, but temperatures are in the user's unit. */
export interface ProgramFormValues extends BaseValues, SectionValues {
  enabled: Record<keyof SectionValues, boolean>;
}

type UnvalidatedRequest = BaseValues & { [Name in keyof SectionValues]: SectionValues[Name] | null };

/** What can be chosen in the selected barn. */
export type DeviceOptions = Record<'groups' | 'fans' | 'sensors' | 'valves', Option<string>[]>;

export const BLANK_RULE: RuleValues = { thresholdC: null, speedPct: null };
const DEFAULT_RULES = [{ thresholdC: 25, speedPct: 50 }];
const DEFAULT_SCHEDULE = { days: ISO_WEEKDAYS, start: '06:00', end: '20:00' };
const DEFAULT_SPRINKLER = { deviceId: null, aboveC: 24, runMin: 1, cooldownMin: 10 };
const DEFAULT_VENTILATION = { speedPct: 30, runMin: 2, intervalMin: 10 };

function convertTemperatures(
  values: ProgramFormValues,
  unit: TempUnit,
  convertTemperature: typeof convertToCelsius,
  convertDifference: typeof convertToCelsius,
): ProgramFormValues {
  function convertValue(value: NumberValue): NumberValue {
    return value === null ? null : convertTemperature(value, unit);
  }

  function convertRule(rule: RuleValues): RuleValues {
    return { ...rule, thresholdC: convertValue(rule.thresholdC) };
  }

  return {
    ...values,
    rules: values.rules.map(convertRule),
    outsideScheduleRules: values.outsideScheduleRules.map(convertRule),
    sprinkler: { ...values.sprinkler, aboveC: convertValue(values.sprinkler.aboveC) },
    hysteresisC: values.hysteresisC === null ? null : convertDifference(values.hysteresisC, unit),
  };
}

/** `source` is a stored program or a template. */
export function createFormValues(
  source: Partial<ProgramDefinition>,
  barnId: string | null,
  unit: TempUnit,
): ProgramFormValues {
  const { rules = DEFAULT_RULES, schedule, sprinkler, outsideScheduleRules, minimumVentilation } = source;
  const values: ProgramFormValues = {
    name: source.name ?? '',
    barnId,
    targetGroupId: source.targetGroupId ?? null,
    targetFanIds: source.targetFanIds ?? [],
    sensorIds: source.sensorIds ?? [],
    rules,
    failSafeSpeedPct: source.failSafeSpeedPct ?? null,
    hysteresisC: source.hysteresisC ?? null,
    schedule: schedule ?? DEFAULT_SCHEDULE,
    sprinkler: { ...DEFAULT_SPRINKLER, ...sprinkler, additionalDeviceIds: sprinkler?.additionalDeviceIds ?? [] },
    outsideScheduleRules: outsideScheduleRules ?? rules,
    minimumVentilation: minimumVentilation ?? DEFAULT_VENTILATION,
    enabled: {
      schedule: !!schedule,
      sprinkler: !!sprinkler,
      outsideScheduleRules: !!outsideScheduleRules,
      minimumVentilation: !!minimumVentilation,
    },
  };
  return convertTemperatures(values, unit, convertFromCelsius, convertDifferenceFromCelsius);
}

function filterOfferedIds(ids: (string | null)[], options: Option<string>[]): string[] {
  return ids.filter((id): id is string => options.some(({ value }) => value === id));
}

/** Leaves out what the form does not show: sections that are off, and deleted records or those of another barn. */
export function createRequest(values: ProgramFormValues, options: DeviceOptions, unit: TempUnit): UnvalidatedRequest {
  const { enabled, sprinkler, ...fields } = convertTemperatures(
    values,
    unit,
    convertToCelsius,
    convertDifferenceToCelsius,
  );
  const [targetGroupId = null] = filterOfferedIds([fields.targetGroupId], options.groups);
  const [deviceId = null] = filterOfferedIds([sprinkler.deviceId], options.valves);
  const additionalDeviceIds = filterOfferedIds(sprinkler.additionalDeviceIds, options.valves).filter(
    (id) => id !== deviceId,
  );
  return {
    ...fields,
    targetGroupId,
    targetFanIds: targetGroupId === null ? filterOfferedIds(fields.targetFanIds, options.fans) : [],
    sensorIds: filterOfferedIds(fields.sensorIds, options.sensors),
    schedule: enabled.schedule ? fields.schedule : null,
    sprinkler: enabled.sprinkler ? { ...sprinkler, deviceId, additionalDeviceIds } : null,
    outsideScheduleRules: enabled.schedule && enabled.outsideScheduleRules ? fields.outsideScheduleRules : null,
    minimumVentilation: enabled.minimumVentilation ? fields.minimumVentilation : null,
  };
}
