// The logo on a 100 × 100 grid, shared by BrandMark and the app icon generator.

export const BRAND_CORNER_RADIUS = 24;

const DROP =
  'M48.3 15.5Q50 13 51.7 15.5C59 27 76 41 76 57.5A26 26 0 0 1 24 57.5C24 41 41 27 48.3 15.5Z';
const WINDING_PATH =
  'M60 76.5C66 70 62.5 64.5 52 60.8C44 58 45 55.8 52.5 52.8C62 49 60 44 48.5 40.5C55.5 44.5 55 47 47 49.8C34 54.3 34 60 42.5 64.8C48.5 68.2 45 72.3 35.5 73.4A21.5 21.5 0 0 0 60 76.5Z';

/** The two outlines run in opposite directions, so the winding path is a hole in the drop. */
export const BRAND_DROP_PATH = DROP + WINDING_PATH;
