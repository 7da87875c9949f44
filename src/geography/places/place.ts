import type { Camera, LatLng } from '../types';
import type { Size } from '../viewport';

export const PLACE_KINDS = ['prefecture', 'municipality', 'station', 'town'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export interface Place {
  /** Unique among places. */
  key: string;
  kind: PlaceKind;
  /** `東京都`, `練馬区`, `吉祥寺駅`, `豊玉北`. */
  name: string;
  /** A station's has no word for "station". */
  romaji: string | null;
  prefecture: string;
  prefectureRomaji: string;
  /** `null`, like its code, for a prefecture and for a whole city that has wards. */
  municipality: string | null;
  municipalityRomaji: string | null;
  municipalityCode: string | null;
  /** For a town, or the town that a station stands in: its name as MLIT writes it. */
  district: string | null;
  point: LatLng;
  camera: Camera;
}

export interface PlaceQuery {
  /** By default, all. */
  kinds?: readonly PlaceKind[];
  /** Of places that match equally well, those near this point come first. */
  near?: LatLng;
  /** What each place's camera is to fit. By default, a phone's map. */
  mapSize?: Size;
}

/** In characters. Enough for an address with its postcode and building. */
export const MAX_QUERY_LENGTH = 200;

export class QueryTooLongError extends Error {}

export interface PlaceSearch {
  /** The best matches, best first. Rejects with `QueryTooLongError`, or with the reader's error. */
  search(text: string, query?: PlaceQuery): Promise<Place[]>;
}
