import { ExpoRoot } from 'expo-router';
import { AppProviders } from '@/features/app-state/app-providers';
import type { AppInputs } from '@/features/app-state/services';

export function AppRoot({ inputs }: { inputs: AppInputs }) {
  return (
    <AppProviders inputs={inputs}>
      <ExpoRoot context={require.context('./app')} />
    </AppProviders>
  );
}
