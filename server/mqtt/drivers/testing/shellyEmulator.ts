import type { TestCredential } from '../../../testing/fixtures';
import { connectMqttClient } from '../../../testing/testController';
import type { TestServer } from '../../../testing/testServer';

type Params = Record<string, unknown>;

/** A module with the prefix `barn`, a metered relay, a dimmer, and a DHT22 on the sensor add-on. */
export async function connectShellyEmulator(server: TestServer, credential: TestCredential, moduleId: string) {
  const client = await connectMqttClient(server, credential, { clientId: 'shelly-barn' });
  const relay: Params = { id: 0, output: false, apower: 0, temperature: { tC: 48.2, tF: 118.8 } };
  const dimmer: Params = { id: 0, output: false, brightness: 40 };
  const probe = { id: 100, tC: 30 };
  const relayConfig = { initial_state: 'restore_last', auto_on: false };
  const status = {
    'switch:0': relay,
    'light:0': dimmer,
    'temperature:100': probe,
    'humidity:100': { id: 100, rh: 60 },
  };

  function publishFrame(destination: string, fields: object) {
    client.publish(`${destination}/rpc`, JSON.stringify({ src: moduleId, dst: destination, ...fields }), { qos: 1 });
  }

  function changeStatus(key: 'switch:0' | 'light:0', changes: Params) {
    Object.assign(status[key], changes);
    publishFrame('barn/events', { method: 'NotifyStatus', params: { ts: 1, [key]: { id: 0, ...changes } } });
  }

  function executeCall(method: string, params: Params) {
    switch (method) {
      case 'Shelly.GetStatus':
        return { result: { ...status, sys: { uptime: 5 } } };
      case 'Switch.SetConfig':
        Object.assign(relayConfig, params.config);
        return { result: { restart_required: false } };
      case 'Switch.Set': {
        if (relay.errors) return { error: { code: -109, message: 'Overtemperature condition present!' } };
        const wasOn = relay.output;
        changeStatus('switch:0', { output: params.on, timer_duration: params.toggle_after });
        return { result: { was_on: wasOn } };
      }
      case 'Light.Set':
        changeStatus('light:0', { output: params.on, brightness: params.brightness ?? dimmer.brightness });
        return { result: null };
      default:
        return { error: { code: 404, message: `No handler for ${method}` } };
    }
  }

  client.on('message', (_topic, payload) => {
    const { id, src, method, params } = JSON.parse(payload.toString());
    publishFrame(src, { id, ...executeCall(method, params) });
  });
  client.publish('barn/online', 'true', { qos: 1, retain: true });
  for (const topic of ['shellies/command', 'barn/command', 'barn/rpc']) client.subscribe(topic, { qos: 1 });
  return { relay, relayConfig, dimmer };
}
