import type { ServiceStack } from '../launcher/runCommand';
import { startSimulatedController, type ControllerCredentials } from '../simulator/simulatedController';
import { DEMO_BARNS } from './demoCompanies';
import { DEMO_PASSWORD } from './demoLogins';
import { createLiveModel } from './demoModel';
import type { DemoBarn } from './demoTypes';

export function getControllerCredentials(barn: DemoBarn): ControllerCredentials {
  return { username: barn.controllerUsername, password: DEMO_PASSWORD };
}

/** Connects one simulated controller per barn. One that was deleted or given a new password in the app is skipped. */
export async function startDemoControllers(services: ServiceStack, mqttUrl: string): Promise<void> {
  for (const barn of DEMO_BARNS) {
    await startSimulatedController(mqttUrl, getControllerCredentials(barn), createLiveModel(barn, Date.now())).then(
      services.add,
      (error: Error) => console.warn(`${barn.name} is not simulated (${error.message}). --reset restores the demo.`),
    );
  }
}
