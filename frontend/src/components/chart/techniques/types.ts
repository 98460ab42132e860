import type { Layer, Point, Ruler } from '@fragrant-path/knowledge/atlas/types';

export interface Callout {
  text: string;
  anchor: Point;
  /** An instruction, drawn more prominently than the name of a body part. */
  isAction?: boolean;
}

/** Coordinates are in atlas plate units. Parts are painted in the order of these fields. */
export interface TechniqueDrawing {
  /** The text alternative. */
  description: string;
  height: number;
  layers: Layer[];
  /** SVG path data of a Gua Sha tool. */
  toolPath?: string;
  rulers?: Ruler[];
  /** Each arrow curves through its points and has its head at the last. */
  arrows: Point[][];
  dots: Point[];
  callouts: Callout[];
}
