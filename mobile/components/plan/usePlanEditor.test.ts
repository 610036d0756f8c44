import { act, renderHook } from '@testing-library/react-native';
import { usePlanEditor } from './usePlanEditor';

const LEFT = { posX: 0, posY: 0.5 };
const RIGHT = { posX: 1, posY: 0.5 };
const UNPLACED = { floorId: null, posX: null, posY: null };
const DEVICES = [
  { id: 'placed', type: 'fan', floorId: 'ground', posX: 0.5, posY: 0.5 },
  { id: 'fan-1', type: 'fan', ...UNPLACED },
  { id: 'probe', type: 'sensor', ...UNPLACED },
  { id: 'fan-2', type: 'fan', ...UNPLACED },
  { id: 'fan-3', type: 'fan', ...UNPLACED },
  { id: 'fan-4', type: 'fan', ...UNPLACED },
];

let result, rerender;

beforeEach(() => {
  ({ result, rerender } = renderHook((devices) => usePlanEditor(devices, 'ground'), { initialProps: DEVICES }));
});

function tapPlan(position, deviceId = null) {
  act(() => result.current.handleTap(position, deviceId));
}

function selectRow(deviceId, rowLength) {
  act(() => result.current.toggleSelection(deviceId));
  act(() => result.current.setRowLength(rowLength));
}

function getSelectedIds() {
  return result.current.selection.map(({ id }) => id);
}

test('ignores a tap beside the markers while nothing is selected', () => {
  tapPlan(LEFT);

  expect(result.current.unsavedPositions).toEqual([]);
});

test('moves a tapped marker to the next tap', () => {
  tapPlan({ posX: 0.5, posY: 0.5 }, 'placed');
  tapPlan(LEFT);

  expect(result.current.unsavedPositions).toEqual([{ deviceId: 'placed', ...LEFT }]);
});

test('positions an unplaced device also next to another marker', () => {
  selectRow('fan-1', 1);

  tapPlan({ posX: 0.52, posY: 0.5 }, 'placed');

  expect(result.current.unsavedPositions).toEqual([{ deviceId: 'fan-1', posX: 0.52, posY: 0.5 }]);
});

test('selects the next row of the same type and length after a row', () => {
  selectRow('fan-1', 2);

  tapPlan(LEFT);
  tapPlan(RIGHT);

  expect(getSelectedIds()).toEqual(['fan-3', 'fan-4']);
});

test('undoes a whole row and selects it again', () => {
  selectRow('fan-1', 2);
  tapPlan(LEFT);
  tapPlan(RIGHT);

  act(() => result.current.undoEdit());

  expect(result.current.unsavedPositions).toEqual([]);
  expect(getSelectedIds()).toEqual(['fan-1', 'fan-2']);
});

test('keeps only the last position of a device', () => {
  act(() => result.current.moveDevice('placed', LEFT));
  act(() => result.current.moveDevice('placed', RIGHT));

  expect(result.current.unsavedPositions).toEqual([{ deviceId: 'placed', ...RIGHT }]);
});

test('drops the edit of a device that was deleted meanwhile', () => {
  act(() => result.current.moveDevice('placed', LEFT));

  rerender(DEVICES.slice(1));

  expect(result.current.unsavedPositions).toEqual([]);
});
