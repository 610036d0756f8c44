import { screen, within } from '@testing-library/react-native';
import { fillField, openTab, pressButton, pressText } from './support/actions';
import { startSignedIn } from './support/phone';
import { backend, createFarm, server } from './support/server';

test('check 1: the admin of a new company adds "North 1" and sees it in the list with 0 fans', async () => {
  const company = await backend.createCompany(server);
  await startSignedIn(await backend.createMember(server, company.id, 'admin'));
  await openTab('Barns');
  await screen.findByText('Add your first barn');

  await pressButton('Add barn');
  await fillField('Name', 'North 1');
  await pressText('Cattle');
  await pressButton('Save');

  const card = await screen.findByRole('button', { name: /North 1/ });
  expect(within(card).getByText('Cattle · 0 fans')).toBeOnTheScreen();
});

test('check 6: "All on" for three fans with one offline reports "2 of 3 succeeded" and names that fan', async () => {
  const farm = await createFarm();
  const fans = [await farm.addDevice({ name: 'Fan 2' }, { on: false })];
  await server.clock.jump(5 * 60_000);
  for (const name of ['Fan 1', 'Fan 3']) fans.push(await farm.addDevice({ name }, { on: false }));
  await farm.admin.api.post('/groups', { barnId: farm.barn.id, name: 'Feed alley', fanIds: fans.map(({ id }) => id) });
  await startSignedIn(await farm.addMember('operator'));
  await openTab('Devices');
  await pressText('Fan groups');
  await pressText('Feed alley');

  await pressButton('All on');
  await screen.findByText('0 of 3 confirmed so far');
  await farm.controller.acknowledgeCommands();

  expect(await screen.findByText('2 of 3 succeeded')).toBeOnTheScreen();
  expect(screen.getByRole('listitem', { name: /Device is offline/ })).toHaveTextContent(/Fan 2/);
});
