import { ACCEPTANCE_CHECKS } from '../acceptance/checks';
import { test } from './support/fixtures';

for (const [name, check] of Object.entries(ACCEPTANCE_CHECKS)) test(name, ({ app }) => check(app));
