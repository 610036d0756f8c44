import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { MOBILE_DIRECTORY, runExpo } from './runExpo';

const MAX_BUNDLE_BYTES = 7_000_000;
const PLATFORMS = ['ios', 'android'] as const;

// Source paths are relative to the repository. Of the React Query dev tools, only an empty entry module may remain.
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|server|gateway)\/|^\/domain\/testing\/|\/node_modules\/react-native-web\/|useReactQueryDevTools/;
const ENTRY_SOURCE = '/mobile/index.tsx';

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function checkBundle(platform: string, bundlePath: string): string[] {
  const { size } = statSync(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  console.log(`${platform} bundle: ${(size / 1e6).toFixed(2)} MB from ${sources.length} modules`);

  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `contains ${source}`);
  if (!sources.includes(ENTRY_SOURCE)) problems.push(`has no source ${ENTRY_SOURCE}`);
  if (size > MAX_BUNDLE_BYTES) problems.push(`has ${size} bytes, above the limit of ${MAX_BUNDLE_BYTES}`);
  return problems.map((problem) => `The ${platform} bundle ${problem}`);
}

/** Exports the Hermes bundles into `outputDirectory` and returns the problems found in them. */
export function checkBundles(outputDirectory: string): string[] {
  runExpo(MOBILE_DIRECTORY, ['export', '--source-maps', '--output-dir', outputDirectory]);
  const metadata: ExportMetadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  return PLATFORMS.flatMap((platform) =>
    checkBundle(platform, path.join(outputDirectory, metadata.fileMetadata[platform].bundle)),
  );
}
