import { calculateLabelVisibility } from './markerLayout';

const PLAN_SIZE = { width: 300, height: 300 };
const CENTER = { posX: 0.5, posY: 0.5 };

test.each([
  ['hides two labels that would overlap', { posX: 0.6, posY: 0.5 }, 1, [false, false]],
  ['shows them once a zoom has separated them', { posX: 0.6, posY: 0.5 }, 2, [true, true]],
  ['hides only the label that would cover the marker below', { posX: 0.5, posY: 0.6 }, 1, [false, true]],
  ['shows every label at the maximum scale', { posX: 0.5, posY: 0.5 }, 10, [true, true]],
])('%s', (_title, otherPosition, scale, expectedVisibility) => {
  expect(calculateLabelVisibility([CENTER, otherPosition], PLAN_SIZE, scale)).toEqual(expectedVisibility);
});
