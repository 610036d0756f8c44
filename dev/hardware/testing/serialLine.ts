import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { expect, onTestFinished } from 'vitest';

const GATEWAY_MAIN_PATH = join(import.meta.dirname, '../../../gateway/dist/main.js');

/** Starts a process that ends with the test at the latest. */
function startProcess(command: string, commandArguments: string[]) {
  const child = spawn(command, commandArguments, { stdio: ['ignore', 'pipe', 'inherit'] });
  const outputLines: string[] = [];
  createInterface(child.stdout).on('line', (line) => outputLines.push(line));
  const exitCode = once(child, 'close').then(([code]) => code);

  function stopProcess() {
    child.kill();
    return exitCode;
  }

  onTestFinished(stopProcess);
  return { outputLines, exitCode, stopProcess };
}

/** Creates the serial port `<directory>/gateway-port`, with the pymodbus units at its other end. */
export async function startSerialLine(directory: string) {
  const [gatewayPort, devicePort] = [join(directory, 'gateway-port'), join(directory, 'device-port')];
  const socat = startProcess('socat', [`pty,raw,echo=0,link=${gatewayPort}`, `pty,raw,echo=0,link=${devicePort}`]);
  await expect.poll(() => existsSync(devicePort)).toBe(true);
  const devices = startProcess('/usr/bin/python3', [join(import.meta.dirname, 'serial_devices.py'), devicePort]);
  await expect.poll(() => devices.outputLines).toContain('ready');
  return {
    listWrites: () => devices.outputLines.slice(1).map((line) => JSON.parse(line)),
    async unplugAdapter() {
      await devices.stopProcess();
      await socat.stopProcess();
    },
  };
}

/** Runs the built gateway on that port. No device answers for `silent-fan`. */
export function startGatewayProcess(subcommand: 'run' | 'check', directory: string, server: object) {
  const filePath = join(directory, 'gateway.yaml');
  const text = `
    server: ${JSON.stringify(server)}
    fallbackSpeedPct: 80
    buses:
      - protocol: rtu
        path: ${join(directory, 'gateway-port')}
        baudRate: 19200
        parity: none
        devices:
          - { hardwareId: silent-fan, profile: ebm-papst, unitId: 9 }
          - { hardwareId: ebm-papst, profile: ebm-papst, unitId: 1 }
          - { hardwareId: delta-ms300, profile: delta-ms300, unitId: 2 }
          - { hardwareId: abb-acs355, profile: abb-acs355, unitId: 3 }
          - { hardwareId: abb-acs580, profile: abb-acs580, unitId: 4 }
          - { hardwareId: danfoss-fc51, profile: danfoss-fc51, unitId: 5 }
          - { hardwareId: xy-md02, profile: xy-md02, unitId: 6 }
          - { hardwareId: relay-fan, profile: waveshare-relay, unitId: 7, channel: 1, type: fan }
          - { hardwareId: valve, profile: waveshare-relay, unitId: 7, channel: 2, type: sprinkler }`;
  writeFileSync(filePath, text);
  return startProcess(process.execPath, [GATEWAY_MAIN_PATH, subcommand, filePath]);
}
