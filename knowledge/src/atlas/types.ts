export type Point = readonly [x: number, y: number];

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export type BodySide = 'front' | 'back';

/** `contour`, `crease` and `guide` are stroked lines; every other role is filled. */
export type LayerRole =
  | 'skin'
  | 'shading'
  | 'muscle'
  | 'bone'
  | 'tendon'
  | 'hair'
  | 'nail'
  | 'lip'
  | 'eye'
  | 'pupil'
  | 'contour'
  | 'crease'
  | 'guide';

export interface Layer {
  role: LayerRole;
  /** SVG path data in absolute M, L, Q, C and Z commands, with each coordinate written "x,y". */
  paths: string[];
}

export interface Drawing {
  /** From `createViewBox`, so that lines and labels have one size throughout the atlas. */
  viewBox: Box;
  /** Painted in order. */
  layers: Layer[];
  /** Features that labels and leaders avoid, in addition to eyes, lips and nails. */
  featureBoxes?: Box[];
}

export interface Landmark {
  /** A lay noun phrase that reads well after "the", such as "wrist crease". */
  label: string;
  position: Point;
}

/** A proportional measure: the distance between two landmarks counts as `cun` on every body. */
export interface CunScale {
  from: Landmark;
  to: Landmark;
  cun: number;
}

export interface Ruler {
  start: Point;
  end: Point;
  /** Positions of the tick marks, from 0 at `start` to 1 at `end`. */
  tickFractions: number[];
  labelLines: string[];
  /** Where the label points. Defaults to the ruler's midpoint. */
  labelAnchor?: Point;
  /** The measurement in words, without a capital or full stop. */
  description: string;
}

export interface Placement {
  dots: Point[];
  landmarks: Landmark[];
  rulers: Ruler[];
  /** A sentence that locates the point. Defaults to the rulers' descriptions. */
  description?: string;
  /** A sentence, for a point that is found in a posture other than the plate's. */
  posture?: string;
}

export interface Plate extends Drawing {
  id: string;
  title: string;
  /** Side, surface and posture, as a sentence. */
  caption: string;
  /** Where the plate lies on the whole-body drawing. */
  locator: { side: BodySide; position: Point };
  landmarks: Record<string, Landmark>;
  /** Short names printed on every figure and map of the plate, centred on their positions. */
  annotations?: Landmark[];
  /** The first scale also sizes the fingertip halo. */
  scales: Record<string, CunScale>;
  /** Keyed by acupoint id. */
  placements: Record<string, Placement>;
}
