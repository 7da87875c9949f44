import type { Camera, LatLng } from '@/geography/types';

/** What each platform supplies. Everything here sees only the screen in front, and reads without waiting. */
export interface Device {
  /** A fresh install in English, on the invented sample. With no location, the permission is denied. */
  launch(options?: { location?: LatLng }): Promise<void>;
  goOffline(): Promise<void>;
  /** How many requests for transactions the app has sent. */
  requestCount(): Promise<number>;

  /** Pans and zooms the map. */
  showArea(camera: Camera): Promise<void>;
  /** To within a tile. */
  camera(): Promise<Camera>;
  /** The distinct colours with which districts are shaded. */
  shadingColours(): Promise<string[]>;
  /** What a screen reader says of each pin. */
  pinLabels(): Promise<string[]>;
  pressPin(label: string): Promise<void>;

  press(testID: string): Promise<void>;
  /** Presses the button, chip or option with this label. */
  choose(label: string): Promise<void>;
  isChosen(label: string): Promise<boolean>;
  isEnabled(testID: string): Promise<boolean>;
  /** Replaces a field's text. */
  type(testID: string, text: string): Promise<void>;
  typedText(testID: string): Promise<string>;
  /** The text of each element with this id. */
  texts(testID: string): Promise<string[]>;
  shows(text: string): Promise<boolean>;
  /** Runs `check` until it stops throwing, and gives its result. */
  eventually<T>(check: () => Promise<T>): Promise<T>;
}
