import type { Device } from '@fanstead/domain/schemas/device';
import type { DevicePosition } from '@fanstead/domain/schemas/deviceSetup';
import { useMemo, useState } from 'react';
import { selectPlacedDevices, selectUnplacedDevices, type PlacedDevice } from './markerLayout';
import { applyPositions, distributeAlongRow, getRowCandidates, mergeEdits } from './planDraft';
import type { Position } from './planGeometry';

export interface PlanEditor {
  placedDevices: PlacedDevice[];
  unplacedDevices: Device[];
  unsavedPositions: DevicePosition[];
  /** What a tap on the plan places: nothing, one device, or a row of unplaced devices. */
  selection: Device[];
  /** The longest row that can start with the selected device. */
  rowCandidates: Device[];
  /** true between the taps for the first and the last device of a row. */
  isRowStarted: boolean;
  toggleSelection: (deviceId: string) => void;
  setRowLength: (rowLength: number) => void;
  /** A null `position` returns the device to the tray. */
  moveDevice: (deviceId: string, position: Position | null) => void;
  handleTap: (position: Position, tappedDeviceId: string | null) => void;
  undoEdit: () => void;
}

/** Holds the unsaved positions of a floor. `storedDevices` are those of its barn. */
export function usePlanEditor(storedDevices: Device[], floorId: string): PlanEditor {
  const [edits, setEdits] = useState<DevicePosition[][]>([]);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [rowLength, setRowLength] = useState(1);
  const [rowStart, setRowStart] = useState<Position | null>(null);

  const unsavedPositions = useMemo(() => mergeEdits(edits, storedDevices), [edits, storedDevices]);
  const devices = useMemo(
    () => applyPositions(storedDevices, floorId, unsavedPositions),
    [storedDevices, floorId, unsavedPositions],
  );
  const unplacedDevices = selectUnplacedDevices(devices);
  const rowCandidates = getRowCandidates(unplacedDevices, selectedId);
  const isPlacing = rowCandidates.length > 0;
  const selection = isPlacing ? rowCandidates.slice(0, rowLength) : devices.filter(({ id }) => id === selectedId);
  const rowStartPreview = rowStart && rowCandidates[0] ? [{ ...rowCandidates[0], ...rowStart }] : [];

  function selectDevice(deviceId: string | null): void {
    setSelectedId(deviceId);
    setRowStart(null);
  }

  function toggleSelection(deviceId: string): void {
    selectDevice(deviceId === selectedId ? null : deviceId);
    setRowLength(1);
  }

  function placeSelection(end: Position): void {
    const selectedIds = selection.map(({ id }) => id);
    setEdits([...edits, distributeAlongRow(selectedIds, rowStart ?? end, end)]);
    // The next device or row is selected at once, so that the installer only taps the plan.
    selectDevice(rowCandidates[selection.length]?.id ?? null);
  }

  return {
    placedDevices: [...selectPlacedDevices(devices, floorId), ...rowStartPreview],
    unplacedDevices,
    unsavedPositions,
    selection,
    rowCandidates,
    isRowStarted: rowStart !== null,
    toggleSelection,
    setRowLength(length) {
      setRowLength(length);
      setRowStart(null);
    },
    moveDevice(deviceId, position) {
      setEdits([...edits, [position ? { deviceId, ...position } : { deviceId, posX: null, posY: null }]]);
      selectDevice(null);
    },
    handleTap(position, tappedDeviceId) {
      if (tappedDeviceId !== null && !isPlacing) toggleSelection(tappedDeviceId);
      else if (selection.length > 1 && rowStart === null) setRowStart(position);
      else if (selection.length > 0) placeSelection(position);
    },
    undoEdit() {
      if (rowStart !== null) return setRowStart(null);
      // A device that returns to the tray is the next one to place again.
      selectDevice(isPlacing ? (edits.at(-1)?.[0]?.deviceId ?? null) : null);
      setEdits(edits.slice(0, -1));
    },
  };
}
