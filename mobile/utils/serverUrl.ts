import { normalizeDigits } from './parseDecimal';

const SERVER_URL_PATTERN =
  /^(?:(https?):\/\/)?([a-z\d_-]+(?:\.[a-z\d_-]+)*|\[[a-f\d:]+\])(?::(\d{1,5}))?(\/[^\s?#]*)?$/i;
const PRIVATE_IPV4_PATTERN = /^(10\.\d+|127\.\d+|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/;
const LOCAL_NAME_PATTERN = /^[\w-]+$|\.(local|lan|home\.arpa)$/;
const MAX_PORT = 65_535;

function isMalformedIpv4(host: string): boolean {
  const octets = host.split('.');
  return /^[\d.]+$/.test(host) && (octets.length !== 4 || octets.some((octet) => Number(octet) > 255));
}

/**
 * Converts a typed server address to a base URL without a trailing slash, or returns null if it is invalid.
 * Without a scheme, a host on the local network gets http and every other host gets https.
 */
export function parseServerUrl(text: string): string | null {
  const match = SERVER_URL_PATTERN.exec(normalizeDigits(text).trim());
  if (match === null) return null;
  const [, typedScheme, typedHost = '', port, path = ''] = match;
  const host = typedHost.toLowerCase();
  if (isMalformedIpv4(host) || Number(port) === 0 || Number(port) > MAX_PORT) return null;
  const isLocalHost = PRIVATE_IPV4_PATTERN.test(host) || LOCAL_NAME_PATTERN.test(host);
  const scheme = typedScheme?.toLowerCase() ?? (isLocalHost ? 'http' : 'https');
  return `${scheme}://${host}${port === undefined ? '' : `:${port}`}${path.replace(/\/+$/, '')}`;
}
