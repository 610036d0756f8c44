import { screen, waitFor } from '@testing-library/react-native';
import ar from '@/i18n/translations/ar.json';
import en from '@/i18n/translations/en.json';
import { openTab, pressButton, pressText } from './support/actions';
import { startSignedIn } from './support/phone';
import { createFarm, server } from './support/server';

describe('a user in two companies', () => {
  async function createNamedFarm(name: string) {
    const farm = await createFarm({ name: `${name} Farm` });
    await farm.admin.api.patch(`/barns/${farm.barn.id}`, { name: `${name} barn` });
    return { ...farm, fan: await farm.addDevice({ name: `${name} fan` }, { on: false }) };
  }

  /** Opens the devices of North Farm, so that they are in the cache. */
  async function startInNorthFarm() {
    const [northFarm, southFarm] = [await createNamedFarm('North'), await createNamedFarm('South')];
    const membership = { companyId: southFarm.companyId, userId: northFarm.admin.id, role: 'viewer' } as const;
    await server.database.insertInto('memberships').values(membership).execute();
    const phone = await startSignedIn(northFarm.admin);
    await pressText('North Farm');
    await openTab('Devices');
    await screen.findByText('North fan');
    return { phone, northFarm, southFarm };
  }

  async function openCompanyPicker() {
    await openTab('Dashboard');
    await pressButton('Profile');
    await pressButton('Switch company');
  }

  test("check 2: sees only the second company's barns, devices and events after a switch", async () => {
    const { northFarm, southFarm } = await startInNorthFarm();

    await openCompanyPicker();
    await pressText('South Farm');

    await openTab('Barns');
    expect(await screen.findByText('South barn')).toBeOnTheScreen();
    await openTab('Devices');
    await northFarm.controller.sendReport(northFarm.fan, { on: true, rpm: 777 });
    await southFarm.controller.sendReport(southFarm.fan, { on: true, rpm: 555 });
    expect(await screen.findByText(/555/)).toBeOnTheScreen();
    expect(screen.queryByText(/North|777/, { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  test("check 2: sees none of the first company's cached data after a switch while offline", async () => {
    const { phone } = await startInNorthFarm();
    await phone.waitUntilStored('North fan');
    phone.setAirplaneMode(true);

    await openCompanyPicker();
    await pressText('South Farm');

    await openTab('Devices');
    expect(await screen.findByText(en.connection.noCachedData)).toBeOnTheScreen();
    expect(screen.queryByText(/North/, { includeHiddenElements: true })).not.toBeOnTheScreen();
  });
});

test('check 11: choosing Arabic in Profile shows every tab in Arabic and right to left', async () => {
  const farm = await createFarm({ name: 'مزرعة' });
  await farm.admin.api.patch(`/barns/${farm.barn.id}`, { name: 'حظيرة الشمال' });
  await farm.addDevice({ name: 'مروحة الشمال' }, { on: false });
  const phone = await startSignedIn(await farm.addMember('admin', { displayName: 'المدير' }));
  await pressButton('Profile');
  await pressButton('Language');

  await pressText('العربية');

  await waitFor(() => expect(phone.platform.isRtl()).toBe(true));
  for (const [tabName, loadedText] of [
    [ar.tabs.dashboard, ar.dashboard.keyFigures],
    [ar.tabs.barns, 'حظيرة الشمال'],
    [ar.tabs.devices, 'مروحة الشمال'],
    [ar.tabs.programs, ar.programs.emptyForAdmin],
    [ar.tabs.alarms, ar.alarms.empty],
  ] as const) {
    await openTab(tabName);
    await screen.findByText(loadedText);
    expect(screen.queryAllByText(/[a-z]/i).map(({ props }) => props.children)).toEqual([]);
  }
  expect(screen.root).toHaveStyle({ direction: 'rtl' });
  expect(phone.platform.reloadApp).toHaveBeenCalledTimes(1);
});
