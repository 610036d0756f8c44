import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import * as liveValueModule from '@/components/devices/useLiveValue';
import ar from '@/i18n/translations/ar.json';
import en from '@/i18n/translations/en.json';
import { openTab, pressButton, pressText } from './support/actions';
import { startSignedIn } from './support/phone';
import { backend, createFarm, server } from './support/server';

// In this viewport, the plan covers the points 16..416 horizontally and 200..400 vertically.
const VIEWPORT = { width: 432, height: 600 };

let farm;

beforeEach(async () => {
  farm = await createFarm();
});

async function uploadPlan() {
  await backend.uploadPlan(farm, await backend.createBlankImage(800, 400).png().toBuffer());
}

function addPlacedDevice(overrides, firstReport) {
  return farm.addDevice({ floorId: farm.barn.floorId, posX: 0.25, posY: 0.5, ...overrides }, firstReport);
}

async function openBarn(member = farm.admin, texts = en) {
  const phone = await startSignedIn(member);
  await openTab(texts.tabs.barns);
  await pressText('Main barn');
  return phone;
}

async function layOutPlan() {
  fireEvent(await screen.findByTestId('plan-viewport'), 'layout', { nativeEvent: { layout: VIEWPORT } });
}

async function openEditor(member = farm.admin, texts = en) {
  const phone = await openBarn(member, texts);
  await pressButton(texts.plan.edit);
  await screen.findByText(texts.plan.instructions.idle);
  await layOutPlan();
  return phone;
}

async function fireGesture(testId, events) {
  // Gesture Handler installs the callbacks of the latest render in a later task.
  await new Promise(setImmediate);
  // The gesture's worklets reach React in a microtask.
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

function tapEditorPlan(point) {
  return fireGesture('editor-tap', [{ state: State.ACTIVE, ...point }]);
}

function dragFinger(from, to) {
  const translation = { translationX: to.x - from.x, translationY: to.y - from.y };
  return fireGesture('editor-pan', [
    { state: State.BEGAN, ...from },
    { state: State.ACTIVE, ...from, translationX: 0, translationY: 0 },
    { state: State.ACTIVE, ...to, ...translation },
    { state: State.END, ...to, ...translation },
  ]);
}

async function saveAndGetPositions(texts = en) {
  await pressButton(texts.common.save);
  await screen.findByLabelText(texts.plan.fullScreen);
  return (await farm.admin.api.get('/devices')).body.map(({ posX, posY }) => [posX, posY]);
}

describe('plan view', () => {
  beforeEach(uploadPlan);

  test('shows the age of a stale value', async () => {
    await addPlacedDevice({ name: 'Probe', type: 'sensor' }, { tempC: 21.5 });
    await server.clock.jump(2 * 60_000);

    await openBarn();

    expect(await screen.findByLabelText(/^Probe, /)).toHaveTextContent(/21\.5\s°C2\smin ago/);
  });

  test('says who locked a device and why', async () => {
    const fan = await addPlacedDevice({ name: 'Fan 1' }, { on: false });
    await farm.admin.api.put(`/devices/${fan.id}/maintenance-lock`, { note: 'Belt change' });

    await openBarn();

    expect(await screen.findByLabelText('Fan 1, Stopped, Off, Locked')).toBeOnTheScreen();
    expect(screen.getByText(/^Belt change\sLocked by Test admin/)).toBeOnTheScreen();
  });

  test('opens Device detail for a tapped marker', async () => {
    await addPlacedDevice({ hardwareId: 'fan-1' }, { on: false });
    await openBarn();
    await screen.findByLabelText(/, Stopped/);
    await layOutPlan();

    await fireGesture('plan-tap', [{ state: State.ACTIVE, x: 120, y: 310 }]);

    expect(await screen.findByText('Hardware ID: fan-1')).toBeOnTheScreen();
  });

  test('renders only the marker and the row of the reporting device among 200', async () => {
    const { id: barnId, floorId } = farm.barn;
    const devices = Array.from({ length: 200 }, (_, index) => ({
      barnId,
      floorId,
      type: 'fan',
      name: `Fan ${index}`,
      hardwareId: `fan-${index}`,
      posX: index / 200,
      posY: 0.5,
    }));
    await farm.admin.api.post('/devices/bulk', { devices });
    await openBarn();
    await screen.findByLabelText(/^Fan 199, Offline/);
    // Each marker and each row calls this hook once per render.
    const liveValueSpy = jest.spyOn(liveValueModule, 'useLiveValue');

    await farm.controller.sendReport({ hardwareId: 'fan-3' }, { on: true, rpm: 640 });

    await screen.findByLabelText(/^Fan 3, Running, 640\sRPM$/);
    expect(liveValueSpy.mock.calls.map(([device]) => device.name)).toEqual(['Fan 3', 'Fan 3']);
  });
});

describe('plan editor', () => {
  beforeEach(uploadPlan);

  test.each([
    ['en', en],
    ['ar', ar],
  ])('stores the position of a marker that is dragged while zoomed and panned, in %s', async (language, texts) => {
    await addPlacedDevice({ posX: 0.25, posY: 0.5 });
    await openEditor(await farm.addMember('admin', { language }), texts);

    // The zoom around the top left corner moves the marker to (216, 400), and the pan to (116, 350).
    await fireGesture('editor-pinch', [{}, { scale: 1 }, { scale: 2, focalX: 16, focalY: 200 }]);
    await dragFinger({ x: 400, y: 250 }, { x: 300, y: 200 });
    await dragFinger({ x: 121, y: 355 }, { x: 321, y: 255 });

    expect(await saveAndGetPositions(texts)).toEqual([[0.5, 0.25]]);
  });

  test('moves no marker when the first finger of a pinch lands on it', async () => {
    await addPlacedDevice({ name: 'Fan 1' });
    await addPlacedDevice({ name: 'Fan 2', posX: 0.75 });
    await openEditor();

    await fireGesture('editor-pan', [
      { x: 116, y: 300 },
      { x: 116, y: 300 },
      { x: 200, y: 300, numberOfPointers: 2 },
    ]);
    await dragFinger({ x: 316, y: 300 }, { x: 416, y: 300 });

    expect(await saveAndGetPositions()).toEqual([
      [0.25, 0.5],
      [1, 0.5],
    ]);
  });

  test('returns a marker that is dropped below the plan to the tray', async () => {
    await addPlacedDevice({ name: 'Fan 1' });
    await openEditor();

    await dragFinger({ x: 116, y: 300 }, { x: 116, y: 650 });

    expect(await saveAndGetPositions()).toEqual([[null, null]]);
  });

  test('spaces a row of fans evenly between two taps', async () => {
    for (const name of ['Fan 1', 'Fan 2', 'Fan 10']) await farm.addDevice({ name });
    await openEditor();
    await pressButton('Fan 1, unplaced');
    await pressButton('Row');
    await pressText('3 devices');

    await tapEditorPlan({ x: 116, y: 250 });
    await screen.findByText('Tap the end of the row: “Fan 10”.');
    await tapEditorPlan({ x: 316, y: 250 });

    expect(await saveAndGetPositions()).toEqual([
      [0.25, 0.25],
      [0.5, 0.25],
      [0.75, 0.25],
    ]);
  });
});

describe('plan upload', () => {
  async function pickImage(result) {
    const phone = await openBarn();
    phone.platform.pickPlanImage.mockResolvedValue(result);
    await pressButton('Upload plan');
    return phone;
  }

  test('replaces the placeholder with the uploaded plan', async () => {
    await pickImage({
      status: 'picked',
      formPart: new Blob([await backend.createBlankImage(80, 40).png().toBuffer()]),
    });

    expect(await screen.findByTestId('plan-viewport')).toBeOnTheScreen();
  });

  test('explains that a file is not a readable image', async () => {
    await pickImage({ status: 'picked', formPart: new Blob(['plain text']) });

    expect(await screen.findByText(/^This image cannot be read/)).toBeOnTheScreen();
  });

  test('offers the settings when photo access is denied', async () => {
    const phone = await pickImage({ status: 'denied' });
    await screen.findByText('Photo access needed');

    await pressButton('Open settings');

    expect(phone.platform.openSettings).toHaveBeenCalledTimes(1);
  });

  test('shows an operator the placeholder without the upload button', async () => {
    await openBarn(await farm.addMember('operator'));

    expect(await screen.findByText('No plan yet')).toBeOnTheScreen();
    expect(screen.queryByText('Upload plan')).toBeNull();
  });
});
