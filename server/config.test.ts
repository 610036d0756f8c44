import { expect, it } from 'vitest';
import { parseConfig } from './config';
import { TEST_ENVIRONMENT } from './testing/testServer';

const ENVIRONMENT = { ...TEST_ENVIRONMENT, DATABASE_URL: 'postgres://localhost/fanstead' };

it('names every missing variable', () => {
  expect(() => parseConfig({ ...ENVIRONMENT, DATABASE_URL: undefined, JWT_SECRET: '' })).toThrow(
    'Invalid configuration: DATABASE_URL is required; JWT_SECRET is required',
  );
});

it('refuses a short JWT_SECRET without printing it', () => {
  expect(() => parseConfig({ ...ENVIRONMENT, JWT_SECRET: 'short' })).toThrow(
    /^Invalid configuration: JWT_SECRET must have at least 32 characters$/,
  );
});

it('refuses a TLS certificate without its key', () => {
  expect(() => parseConfig({ ...ENVIRONMENT, MQTT_TLS_CERT_FILE: 'cert.pem' })).toThrow('MQTT_TLS_KEY_FILE');
});

it('removes the trailing slash of PUBLIC_URL', () => {
  expect(parseConfig({ ...ENVIRONMENT, PUBLIC_URL: 'http://192.168.1.5:3000/' }).PUBLIC_URL).toBe(
    'http://192.168.1.5:3000',
  );
});
