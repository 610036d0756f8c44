import type { TestCredential } from '../../../testing/fixtures';
import { connectMqttClient } from '../../../testing/testController';
import type { TestServer } from '../../../testing/testServer';

/** A module with the topic `barn`, a relay (`Power1`), a dimmer (`Power2`) and an AM2301 that reports Fahrenheit. */
export async function connectTasmotaEmulator(server: TestServer, credential: TestCredential, macAddress: string) {
  const client = await connectMqttClient(server, credential, { clientId: 'DVES_BARN' });
  const state: Record<string, string | number> = { POWER1: 'OFF', POWER2: 'OFF', Dimmer: 40 };
  const settings: Record<string, number> = { PowerOnState: 3, PulseTime1: 0, PulseTime2: 0, LedTable: 1 };
  const probe = { Temperature: 86, Humidity: 60 };
  const statusesByNumber: Record<number, object> = {
    5: { StatusNET: { Hostname: 'barn', Mac: macAddress } },
    10: { StatusSNS: { AM2301: probe, ESP32: { Temperature: 127.4 }, TempUnit: 'F' } },
    11: { StatusSTS: state },
  };

  function publishStatus(suffix: string, fields: object) {
    client.publish(`stat/barn/${suffix}`, JSON.stringify(fields));
  }

  function executeCommand(name: string, value: number) {
    if (name === 'Status') return publishStatus(`STATUS${value}`, statusesByNumber[value]!);
    if (name === 'Dimmer') {
      Object.assign(state, { POWER2: 'ON', Dimmer: value });
      return publishStatus('RESULT', { POWER2: 'ON', Dimmer: value });
    }
    if (name in settings) {
      settings[name] = value;
      return publishStatus('RESULT', {
        [name]: name.startsWith('PulseTime') ? { Set: value, Remaining: value } : value,
      });
    }
    const key = name.toUpperCase();
    if (!(key in state)) return publishStatus('RESULT', { Command: 'Unknown', Input: key });
    const text = value === 1 ? 'ON' : 'OFF';
    state[key] = text;
    publishStatus('RESULT', { [key]: text });
    client.publish(`stat/barn/${key}`, text);
  }

  client.on('message', (topic, payload) => executeCommand(topic.replace('cmnd/barn/', ''), Number(payload)));
  client.publish('tele/barn/LWT', 'Online', { retain: true });
  client.publish('cmnd/barn/POWER', '');
  for (const topic of ['barn', 'tasmotas', 'DVES_BARN_fb']) client.subscribe(`cmnd/${topic}/#`);
  return { state, settings };
}
