/** Routes that leave the map in sight, with the share of the screen's height that they open to. */
export const PARTIAL_SHEETS: Record<string, number> = { colouring: 0.62, districts: 0.5 };

/** On a phone these open as sheets that drag, and the other routes as pages. */
export const isSheet = (route: string): boolean => route === 'filter' || route in PARTIAL_SHEETS;
