import type { Protocol } from '@fanstead/domain/schemas/controller';
import type { DeviceType } from '@fanstead/domain/schemas/device';
import { expect } from 'vitest';
import { createBarn, createCompany, createMember } from '../../../testing/fixtures';
import type { TestServer } from '../../../testing/testServer';

/** The admin of a new company with one controller, who takes each step from discovery to a command through the API. */
export async function createHardwareAdmin(server: TestServer, protocol: Protocol) {
  const { id: companyId } = await createCompany(server);
  const { api } = await createMember(server, companyId, 'admin');
  const { id: barnId } = await createBarn(server, companyId);
  const { body: credential } = await api.post('/controllers', { name: 'North', protocol });

  async function listDiscoveredDevices(): Promise<{ hardwareId: string }[]> {
    return (await api.get('/discovered-devices')).body;
  }

  async function createDevice(hardwareId: string, type: DeviceType) {
    return (await api.post('/devices', { barnId, name: 'North 1', hardwareId, type })).body;
  }

  return {
    api,
    credential,
    listDiscoveredDevices,
    getDevice: async ({ id }: { id: string }) => (await api.get(`/devices/${id}`)).body,
    getController: async () => (await api.get('/controllers')).body[0],
    createDevice,
    async addDiscoveredDevice(hardwareId: string, type: DeviceType) {
      await expect.poll(listDiscoveredDevices).toContainEqual(expect.objectContaining({ hardwareId }));
      return createDevice(hardwareId, type);
    },
    /** Waits for the device's first state, and returns the command when it is no longer pending. */
    async runCommand({ id }: { id: string }, request: object) {
      await expect.poll(async () => (await api.get(`/devices/${id}`)).body.state).not.toBeNull();
      const { body: command } = await api.post(`/devices/${id}/commands`, request);
      const getCommand = async () => (await api.get(`/commands/${command.id}`)).body;
      await expect.poll(getCommand).not.toMatchObject({ status: 'pending' });
      return getCommand();
    },
  };
}
