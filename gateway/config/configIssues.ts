import { isNode, type Document, type LineCounter } from 'yaml';
import type { z } from 'zod';

export interface ConfigIssue {
  path: PropertyKey[];
  message: string;
}

export function convertSchemaIssue(issue: z.core.$ZodIssue): ConfigIssue[] {
  const { path, input, message } = issue;
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map((key) => ({ path: [...path, key], message: 'unknown key' }));
  }
  if (input === undefined || input === null) return [{ path, message: 'is required' }];
  if (typeof input === 'object') return [{ path, message }];
  // The value is left out: it may be a password, and YAML has already dropped its leading zeros.
  if (issue.code === 'invalid_type' && issue.expected === 'string') return [{ path, message: 'must be in quotes' }];
  return [{ path, message: `${message} (found ${JSON.stringify(input)})` }];
}

/** Returns the offset of the node at `path`, or of its nearest ancestor when the key is missing. */
function findOffset(document: Document, path: PropertyKey[]): number {
  if (path.length === 0) return 0;
  const node = document.getIn(path, true);
  return isNode(node) && node.range ? node.range[0] : findOffset(document, path.slice(0, -1));
}

function formatPath(path: PropertyKey[]): string {
  const text = path.map((key) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`)).join('');
  return text.slice(1) || 'configuration';
}

/** Returns for example `line 14: buses[0].devices[1].unitId (north-fan-2): is required`. */
export function formatIssue({ path, message }: ConfigIssue, document: Document, lineCounter: LineCounter): string {
  const { line } = lineCounter.linePos(findOffset(document, path));
  const hardwareId = document.getIn([...path.slice(0, 4), 'hardwareId']);
  const deviceSuffix = typeof hardwareId === 'string' ? ` (${hardwareId})` : '';
  return `line ${line}: ${formatPath(path)}${deviceSuffix}: ${message}`;
}
