import { join } from 'node:path';

/** A folder of what was built for this run. */
export const builtDir = (name: string): string => join(process.env.E2E_BUILD_DIR!, name);
