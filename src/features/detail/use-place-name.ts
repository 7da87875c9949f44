import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/features/app-state/services';
import { useLanguage } from '@/i18n/language';
import { placeName } from '@/i18n/place-name';

interface Address {
  municipalityCode: string;
  municipality: string;
  district: string;
}

/** The names as given, at once, and with their readings when the geography has them. */
export function usePlaceName({ municipalityCode: code, municipality, district }: Address) {
  const { geography } = useServices();
  const language = useLanguage();
  const { data: [matchedMunicipality, matchedDistricts] = [] } = useQuery({
    queryKey: ['place', code, district],
    queryFn: () => Promise.all([geography.municipality(code), geography.matchDistricts(code, [district])]),
  });
  return {
    municipality: placeName({ name: municipality, romaji: matchedMunicipality?.romaji ?? null }, language),
    district: placeName({ name: district, romaji: matchedDistricts?.[0]?.romaji ?? null }, language),
  };
}
