import { expect, it } from 'vitest';
import { createMessageThrottle } from './messageThrottle';

it('passes a burst of 5,000 messages and spaces the rest 2 ms apart', () => {
  const throttleMessage = createMessageThrottle();

  const delaysMs = Array.from({ length: 5_002 }, () => throttleMessage(0));

  expect(delaysMs.slice(-3)).toEqual([0, 2, 4]);
});

it('never delays 500 messages per second', () => {
  const throttleMessage = createMessageThrottle();

  const delaysMs = Array.from({ length: 20_000 }, (_, index) => throttleMessage(index * 2));

  expect(Math.max(...delaysMs)).toBe(0);
});
