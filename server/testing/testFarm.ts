import type { Device } from '@fanstead/domain/schemas/device';
import type { Report } from '@fanstead/domain/schemas/nativeProtocol';
import { requestBody } from './apiClient';
import { createBarn, createCompany, createCredential, createDevice, createMember } from './fixtures';
import type { TestBarn, TestDevice, TestMember } from './fixtures';
import { connectTestController } from './testController';
import type { TestController } from './testController';
import type { TestServer } from './testServer';

export interface TestFarm {
  companyId: string;
  barn: TestBarn;
  admin: TestMember;
  controller: TestController;
  /** Creates a device in the barn (a fan by default) and sends `firstReport` for it, if given. */
  addDevice(overrides?: Partial<TestDevice>, firstReport?: Report): Promise<TestDevice>;
  /** Returns the device's API record. */
  getDevice(device: { id: string }): Promise<Device>;
  /** Restarts the server after `downtimeMs` and reconnects the controller. */
  restartServer(downtimeMs?: number): Promise<void>;
}

/** Creates a company with an admin, a barn and a connected controller. One per test isolates tests on one server. */
export async function createTestFarm(
  server: TestServer,
  company: { name?: string; timezone?: string } = {},
): Promise<TestFarm> {
  const { id: companyId } = await createCompany(server, company);
  const admin = await createMember(server, companyId, 'admin');
  const barn = await createBarn(server, companyId, { name: 'Main barn' });
  const controller = await connectTestController(server, await createCredential(server, companyId));
  return {
    companyId,
    barn,
    admin,
    controller,
    async addDevice(overrides, firstReport) {
      const device = await createDevice(server, barn, overrides);
      if (firstReport) await controller.sendReport(device, firstReport);
      return device;
    },
    getDevice: ({ id }) => requestBody(admin.api, 'GET', `/devices/${id}`),
    async restartServer(downtimeMs) {
      await server.restart(downtimeMs);
      await controller.reconnect();
    },
  };
}
