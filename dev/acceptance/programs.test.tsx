import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { fillField, openTab, pressButton, pressText } from './support/actions';
import { startSignedIn } from './support/phone';
import { backend, createFarm, server } from './support/server';

let farm: Awaited<ReturnType<typeof backend.createProgramFarm>>;

beforeEach(async () => {
  farm = await backend.createProgramFarm(server, await createFarm());
});

async function openPrograms(role: 'admin' | 'operator', tempUnit: 'C' | 'F' = 'C') {
  await startSignedIn(await backend.createMember(server, farm.companyId, role, { tempUnit }));
  await openTab('Programs');
}

async function fetchPrograms() {
  return (await farm.admin.api.get('/programs')).body;
}

test('the switch of an active program names the fans before it deactivates', async () => {
  await farm.addActiveProgram();
  await openPrograms('operator');

  fireEvent.press(await screen.findByRole('switch', { name: 'Enable Cooling', disabled: false }));
  await screen.findByText(/no longer follow the temperature: Fan 1\./);
  await pressButton('Deactivate');

  expect(await screen.findByText('Inactive')).toBeOnTheScreen();
});

test('the editor stores a program from a template with a threshold typed in °F', async () => {
  await openPrograms('admin', 'F');
  await pressButton('New program');
  await pressText('Winter minimum ventilation');

  for (const [picker, option] of Object.entries({ Fans: 'Fan 1', Sensors: 'Probe 1' })) {
    await pressButton(picker);
    await pressText(option);
    await pressButton('Done');
  }
  await pressButton('Next');
  await fillField('Rule 3: temperature', '80,6');
  await pressButton('Next');
  await pressButton('Save');

  expect(await screen.findByText('From 80.6 °F')).toBeOnTheScreen();
  expect(await fetchPrograms()).toMatchObject([
    {
      rules: [{ thresholdC: 12 }, { thresholdC: 16 }, { thresholdC: 27 }],
      hysteresisC: 1,
      minimumVentilation: { runMin: 2 },
    },
  ]);
});

describe('editing an active program', () => {
  beforeEach(async () => {
    await farm.addActiveProgram();
    await openPrograms('admin');
    await pressText('Cooling');
    await pressButton('Edit program');
    await fillField('Name', 'Edited');
  });

  test("Android's back button opens the previous step", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Next');
    await screen.findByLabelText('Rule 1: temperature');
    await waitFor(() => expect(addListener).toHaveBeenCalled());

    addListener.mock.lastCall![1]();

    expect(await screen.findByDisplayValue('Edited')).toBeOnTheScreen();
  });

  test('the primary action keeps it active', async () => {
    await pressButton('Save, test and activate');

    await screen.findByText('Edited');
    expect(await fetchPrograms()).toMatchObject([{ state: 'active', version: 2 }]);
  });

  test('"Save as draft" names the fans before it ends the control', async () => {
    await pressButton('Save as draft');
    await screen.findByText(/no longer follow the temperature: Fan 1\./);
    await pressButton('Save as draft');

    await screen.findByText('Edited');
    expect(await fetchPrograms()).toMatchObject([{ state: 'draft', version: 2 }]);
  });
});
