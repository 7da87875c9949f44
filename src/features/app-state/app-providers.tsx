import { QueryClientProvider } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { LanguageContext } from '@/i18n/language';
import { openServices, ServicesContext, type AppInputs, type Services } from './services';
import { useSetting } from './use-user-data';

export function AppProviders({ inputs, children }: { inputs: AppInputs; children: ReactNode }) {
  const [services, setServices] = useState<Services>();
  // As a transition, the first render yields as it goes.
  useEffect(
    () => void openServices(inputs).then((opened) => startTransition(() => setServices(opened))),
    [inputs],
  );
  if (!services) return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <LanguageProvider>{children}</LanguageProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

function LanguageProvider({ children }: { children: ReactNode }) {
  const chosen = useSetting('language');
  const preferred = useLocales().map(({ languageCode }) => languageCode);
  const ofDevice = preferred.find((code) => code === 'ja' || code === 'en') ?? 'en';
  return <LanguageContext value={chosen === 'device' ? ofDevice : chosen}>{children}</LanguageContext>;
}
