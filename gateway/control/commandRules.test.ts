import { describe, expect, it } from 'vitest';
import { isBelowFallbackSpeed, isManuallyStopped, resolveOutputValue } from './commandRules';

describe('resolveOutputValue', () => {
  it.each([
    ['fan', 'on', 62, 62],
    ['fan', 'setSpeed', 0, 0],
    ['fan', 'off', null, 0],
    ['sprinkler', 'sprinklerRun', 60, 60],
    ['sprinkler', 'off', null, 0],
  ])('resolves %s %s %s to %i', (type, action, value, expected) => {
    expect(resolveOutputValue(type, { action, value })).toBe(expected);
  });

  it.each([
    ['fan', 'setSpeed', 105, 'value must be an integer in the range 0..100, received 105'],
    ['fan', 'on', null, 'value must be an integer in the range 0..100, received null'],
    ['fan', 'sprinklerRun', 5, 'The gateway has this device as a fan, which does not accept sprinklerRun'],
    ['sprinkler', 'sprinklerRun', 61, 'runMin must be an integer in the range 1..60, received 61'],
  ])('refuses %s %s %s', (type, action, value, message) => {
    expect(() => resolveOutputValue(type, { action, value })).toThrow(message);
  });
});

describe('isManuallyStopped', () => {
  it.each([
    [false, 'user', 0, true],
    [false, 'group', 0, true],
    [false, 'program', 0, false],
    [true, 'program', 0, true],
    [true, 'program', 50, false],
    [true, 'user', 50, false],
  ])('with wasStopped %s, source %s and speedPct %i is %s', (wasStopped, source, speedPct, expected) => {
    expect(isManuallyStopped(wasStopped, source, speedPct)).toBe(expected);
  });
});

describe('isBelowFallbackSpeed', () => {
  it.each([
    [{ on: true, speedPct: 75 }, 80, true],
    [{ on: true, speedPct: 80 }, 80, false],
    [{ on: false }, 80, true],
    [{ on: true }, 100, false],
    [{ on: false, speedPct: 0 }, 0, false],
  ])('with %j and fallbackSpeedPct %i is %s', (report, fallbackSpeedPct, expected) => {
    expect(isBelowFallbackSpeed(report, fallbackSpeedPct)).toBe(expected);
  });
});
