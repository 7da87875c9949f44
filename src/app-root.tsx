import { ExpoRoot } from 'expo-router';
import type { ComponentProps } from 'react';
import { AppProviders } from '@/features/app-state/app-providers';
import type { AppInputs } from '@/features/app-state/services';

interface AppRootProps {
  inputs: AppInputs;
  /** The files of `src/app`. */
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

export function AppRoot({ inputs, routes }: AppRootProps) {
  return (
    <AppProviders inputs={inputs}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
