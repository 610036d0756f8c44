import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { languageSchema } from '@fanstead/domain/schemas/common';
import { MOBILE_DIRECTORY, REPOSITORY_DIRECTORY, runExpo } from './runExpo';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'i18n/translations'];
const IOS_PROMPT_FILES = [
  'Info.plist',
  ...languageSchema.options.map((language) => `Supporting/${language}.lproj/InfoPlist.strings`),
];

const EXPECTATIONS = [
  {
    filePath: 'android/app/src/main/AndroidManifest.xml',
    pattern: /(?<=android\.permission\.)\w+(?="(?! tools:node="remove"))/g,
    // expo-image-picker requests both storage permissions up to Android 12, and none on later versions.
    expected: ['INTERNET', 'READ_EXTERNAL_STORAGE', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'],
  },
  ...IOS_PROMPT_FILES.map((fileName) => ({
    filePath: `ios/Fanstead/${fileName}`,
    pattern: /NS\w+UsageDescription/g,
    expected: ['NSLocalNetworkUsageDescription', 'NSPhotoLibraryUsageDescription'],
  })),
];

/** Generates the native projects and returns the problems found in their permissions. */
export function checkPermissions(): string[] {
  // `expo prebuild` edits package.json, so it runs on a copy of the project.
  const directory = mkdtempSync(path.join(tmpdir(), 'fanstead-prebuild-'));
  try {
    for (const input of PREBUILD_INPUTS) {
      cpSync(path.join(MOBILE_DIRECTORY, input), path.join(directory, input), { recursive: true });
    }
    symlinkSync(path.join(REPOSITORY_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'), 'junction');
    runExpo(directory, ['prebuild', '--no-install']);

    return EXPECTATIONS.flatMap(({ filePath, pattern, expected }) => {
      const actual = readFileSync(path.join(directory, filePath), 'utf8').match(pattern)?.sort() ?? [];
      return actual.join() === expected.join() ? [] : `${filePath} declares [${actual}], expected [${expected}]`;
    });
  } finally {
    rmSync(directory, { recursive: true });
  }
}
