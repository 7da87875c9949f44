import type { Href } from 'expo-router';

/** Stands in the address for the sales that name no district. */
export const UNNAMED_DISTRICT = '-';

/** The Area list of a district or, with none given, of the whole municipality. */
export const areaHref = (code: string, district?: string): Href =>
  district === undefined
    ? { pathname: '/area/[code]', params: { code } }
    : { pathname: '/area/[code]/[district]', params: { code, district: district || UNNAMED_DISTRICT } };
