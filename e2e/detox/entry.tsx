import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { AppProviders } from '@/features/app-state/app-providers';
import { inputsFromProxy } from '@/start-app';
import { MapProbe } from './map-probe';
import { GATEWAY_PORT } from './ports.json';

const inputs = inputsFromProxy(`http://localhost:${GATEWAY_PORT}`);

registerRootComponent(() => (
  <AppProviders inputs={inputs}>
    <ExpoRoot context={require.context('../../src/app')} />
    <MapProbe />
  </AppProviders>
));
