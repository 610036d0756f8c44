import { dirname, resolve } from 'node:path';
import { LineCounter, parseDocument } from 'yaml';
import { convertSchemaIssue, formatIssue, type ConfigIssue } from './configIssues';
import { configFileSchema, type ServerConfig } from './configSchema';
import { resolveBuses, type BusConfig } from './resolveBuses';

export interface GatewayConfig {
  server: ServerConfig;
  fallbackSpeedPct: number;
  dataDirectory: string;
  buses: BusConfig[];
}

/** Parses the YAML `text` of the file at `filePath`. Throws an error that lists the issues. */
export function parseConfig(text: string, filePath: string): GatewayConfig {
  const lineCounter = new LineCounter();
  // Text that is copied from a web page or a chat has no-break spaces, which YAML does not take as indentation.
  const normalizedText = text.replaceAll('\u00a0', ' ').replace(/\r\n?/g, '\n');
  const document = parseDocument(normalizedText, { lineCounter, merge: true, prettyErrors: false });

  function createError(issues: ConfigIssue[]): Error {
    return new Error(issues.map((issue) => `${filePath}, ${formatIssue(issue, document, lineCounter)}`).join('\n'));
  }

  const [syntaxError] = document.errors;
  if (syntaxError) {
    throw new Error(`${filePath}, line ${lineCounter.linePos(syntaxError.pos[0]).line}: ${syntaxError.message}`);
  }
  const { data: file, error } = configFileSchema.safeParse(document.toJS(), { reportInput: true });
  if (error) throw createError(error.issues.flatMap(convertSchemaIssue));
  const { buses, issues } = resolveBuses(file);
  if (issues.length > 0) throw createError(issues);
  return {
    server: file.server,
    fallbackSpeedPct: file.fallbackSpeedPct,
    dataDirectory: resolve(dirname(filePath), file.dataDirectory),
    buses,
  };
}
