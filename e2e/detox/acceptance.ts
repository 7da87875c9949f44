import { device } from 'detox';
import { ACCEPTANCE_CHECKS } from '../acceptance/checks';
import { createDriver } from '../acceptance/driver';
import { detoxDevice } from './detox-device';
import { startGateway } from './gateway';

const gateway = startGateway();
afterAll(gateway.close);

for (const [name, check] of Object.entries(ACCEPTANCE_CHECKS)) {
  // On Android, only a screen reader is told whether a chip is chosen.
  const isUnobservable = name.startsWith('11.') && device.getPlatform() === 'android';
  (isUnobservable ? test.skip : test)(name, () => check(createDriver(detoxDevice(gateway))));
}
