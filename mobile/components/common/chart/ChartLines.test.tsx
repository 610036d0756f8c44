import { render, screen } from '@testing-library/react-native';
import { I18nManager, StyleSheet } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { colors } from '@/theme/tokens';
import type { ChartLine } from './chartLayout';
import { ChartLines } from './ChartLines';

jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

/** Renders one point per unit of width, so that the x coordinate of a point is its index. */
function renderValues(values: (number | null)[]) {
  const line = { values, axis: { start: -4, step: 2 }, color: 'accentStrong' } as ChartLine;
  render(<ChartLines lines={[line]} width={values.length} />);
}

function getStrokedPaths() {
  return screen.UNSAFE_getAllByType(Path).filter((path) => path.props.stroke === colors.accentStrong);
}

function getConnectedIndexes() {
  return getStrokedPaths()
    .map((path) => [...new Set([...path.props.d.matchAll(/[ML] ?(\d+)/g)].map((match) => Number(match[1])))])
    .filter((indexes) => indexes.length > 1);
}

test.each([
  { title: 'without a gap', values: [-3, 0, 2], expected: [[0, 1, 2]] },
  { title: 'after a leading gap', values: [null, null, 1, 2], expected: [[2, 3]] },
  { title: 'before a trailing gap', values: [1, 2, null, null], expected: [[0, 1]] },
  {
    title: 'around an isolated value',
    values: [1, 2, null, 3, null, 1, 2],
    expected: [
      [0, 1],
      [5, 6],
    ],
  },
])('connects only adjacent values $title', ({ values, expected }) => {
  renderValues(values);

  expect(getConnectedIndexes()).toEqual(expected);
});

test('draws a dot only for a value between two gaps', () => {
  renderValues([1, 2, null, 3, null]);

  expect(screen.UNSAFE_getAllByType(Circle).map((circle) => circle.props.cx)).toEqual([3]);
});

test('does not mirror the line in a right-to-left app', () => {
  jest.replaceProperty(I18nManager, 'isRTL', true);
  renderValues([1, 2]);

  let scaleX = 1;
  for (let element = getStrokedPaths()[0] ?? null; element !== null; element = element.parent) {
    if (typeof element.type === 'string') scaleX *= StyleSheet.flatten(element.props.style)?.transform?.[0].scaleX ?? 1;
  }

  expect(getStrokedPaths()).toHaveLength(1);
  expect(scaleX).toBe(1);
});
