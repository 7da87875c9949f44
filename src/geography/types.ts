import type { MultiPolygon } from 'geojson';

/** Degrees. */
export interface LatLng {
  lat: number;
  lng: number;
}

/** Degrees. */
export type Bounds = readonly [west: number, south: number, east: number, north: number];

/** Zoom is that of 256-pixel tiles. */
export interface Camera extends LatLng {
  zoom: number;
}

/** Gives the parsed JSON of one file of the geography folder, by its path inside that folder. */
export type GeographyReader = (path: string) => Promise<unknown>;

/** A city, town or village, or one ward of a city that has wards. */
export interface Municipality {
  code: string;
  /** As MLIT writes it: `練馬区`, `札幌市中央区`. */
  name: string;
  romaji: string | null;
  prefecture: string;
  prefectureRomaji: string;
  /** Inside its outline. */
  centre: LatLng;
  bounds: Bounds;
}

export interface District {
  /** `13120/豊玉北`. The same for every spelling, and its name part finds the district again. */
  key: string;
  municipalityCode: string;
  /** As it was asked for, trimmed. Empty for sales that name no district. */
  name: string;
  romaji: string | null;
  /** Where its pin goes: inside its outline, if it has one. */
  centre: LatLng;
  outline: MultiPolygon | null;
  /** Set where the outline is that of census areas which hold its gazetteer points but not its name. */
  isInferred?: true;
  /** What `centre` rests on: its own outline, its own gazetteer point, or only its municipality's centre. */
  placement: 'outline' | 'point' | 'municipality';
}

export interface Geography {
  /** Those whose outline meets the view, nearest its centre first. */
  municipalitiesIn(view: Bounds): Promise<Municipality[]>;
  /**
   * Whether more than `limit` outlines meet the view. It reads only what the answer hangs on, which for
   * a wide view is nothing, so ask it before `municipalitiesIn`.
   */
  hasMoreMunicipalitiesThan(limit: number, view: Bounds): Promise<boolean>;
  municipalityAt(point: LatLng): Promise<Municipality | null>;
  municipality(code: string): Promise<Municipality | null>;
  municipalityOutline(code: string): Promise<MultiPolygon>;
  /**
   * The district of each of MLIT's district names, position for position. Two spellings of one place
   * give the same object, and no two districts share ground.
   */
  matchDistricts(municipalityCode: string, names: readonly string[]): Promise<District[]>;
}
