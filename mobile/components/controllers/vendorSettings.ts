import type { Controller, Protocol } from '@fanstead/domain/schemas/controller';

/** `label` is the vendor's own name of the field, so it is not translated. */
export type VendorSetting =
  | { kind: 'checkbox'; label: string }
  | { kind: 'choice'; label: string; value: string }
  /** `value` is null for a password that is no longer known. */
  | { kind: 'text'; label: string; value: string | null };

type Connection = Controller['broker'] & { username: string; password: string | null };

/** Where the installer enters the settings. */
export const SETTINGS_LOCATIONS: Record<Protocol, string> = {
  tasmota: 'Configuration > MQTT',
  shelly: 'Settings > MQTT',
  native: 'gateway.yaml > server',
};

function getTasmotaSettings({ host, port, tls, username, password }: Connection): VendorSetting[] {
  const tlsSettings: VendorSetting[] = tls ? [{ kind: 'checkbox', label: 'MQTT TLS' }] : [];
  return [
    { kind: 'text', label: 'Host', value: host },
    { kind: 'text', label: 'Port', value: String(port) },
    ...tlsSettings,
    { kind: 'text', label: 'User', value: username },
    { kind: 'text', label: 'Password', value: password },
  ];
}

function getShellySettings({ host, port, tls, username, password }: Connection): VendorSetting[] {
  return [
    { kind: 'checkbox', label: 'Enable' },
    { kind: 'choice', label: 'Connection type', value: tls ? 'Default TLS' : 'No TLS' },
    { kind: 'checkbox', label: 'Enable RPC over MQTT' },
    { kind: 'checkbox', label: 'RPC status notifications over MQTT' },
    { kind: 'text', label: 'Server', value: `${host}:${port}` },
    { kind: 'text', label: 'Username', value: username },
    { kind: 'text', label: 'Password', value: password },
  ];
}

function getGatewaySettings({ host, port, tls, username, password }: Connection): VendorSetting[] {
  return [
    { kind: 'text', label: 'url', value: `${tls ? 'mqtts' : 'mqtt'}://${host}:${port}` },
    { kind: 'text', label: 'username', value: username },
    { kind: 'text', label: 'password', value: password },
  ];
}

/** Returns the fields in the order of the vendor's setup page. */
export function getVendorSettings(
  { protocol, broker, username }: Controller,
  password: string | null,
): VendorSetting[] {
  const getSettings = { tasmota: getTasmotaSettings, shelly: getShellySettings, native: getGatewaySettings }[protocol];
  return getSettings({ ...broker, username, password });
}
