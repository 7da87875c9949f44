import { ACCEPTANCE_CHECKS } from '../../e2e/acceptance/checks';
import { nativeApp } from './support/native-app';

for (const [name, check] of Object.entries(ACCEPTANCE_CHECKS)) test(name, () => check(nativeApp()));
