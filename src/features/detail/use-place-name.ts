import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/features/app-state/services';
import { useFormat } from '@/i18n/format';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';

interface Address {
  municipalityCode: string;
  municipality: string;
  district: string;
}

/** The names as given, at once, and with their readings when the geography has them. */
export function usePlaceName({ municipalityCode: code, municipality, district }: Address) {
  const { geography } = useServices();
  const [common, format] = [useMessages(commonMessages), useFormat()];
  const { data: [matchedMunicipality, matchedDistricts] = [] } = useQuery({
    queryKey: ['place', code, district],
    queryFn: () => Promise.all([geography.municipality(code), geography.matchDistricts(code, [district])]),
  });
  return {
    municipality: format.place({ name: municipality, romaji: matchedMunicipality?.romaji ?? null }),
    district:
      format.place({ name: district, romaji: matchedDistricts?.[0]?.romaji ?? null }) ||
      common.unnamedDistrict,
  };
}
