import { createProgram } from './administration/program';

const program = createProgram();
program.parseAsync().catch((error: Error) => program.error(error.message));
