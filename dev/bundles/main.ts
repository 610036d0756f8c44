import path from 'node:path';
import { checkBundles } from './checkBundles';
import { checkPermissions } from './checkPermissions';
import { MOBILE_DIRECTORY } from './runExpo';

const problems = [...checkPermissions(), ...checkBundles(path.join(MOBILE_DIRECTORY, 'dist'))];
for (const problem of problems) console.error(problem);
process.exitCode = problems.length === 0 ? 0 : 1;
