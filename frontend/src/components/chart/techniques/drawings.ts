import {
  createBrowAndTempleDrawing,
  createFingerCunDrawing,
  createInnerWristDrawing,
  createPressAndCircleDrawing,
  createWristCreaseDrawing,
} from './acupressureDrawings';
import {
  createFaceGlideDrawing,
  createForearmScrapeDrawing,
  createNeckScrapeDrawing,
  createToolAngleDrawing,
  createUpperBackScrapeDrawing,
} from './guaShaDrawings';
import {
  createBellyCirclesDrawing,
  createChildHandDrawing,
  createKneeKneadDrawing,
  createLowerBackChafeDrawing,
  createNeckGraspDrawing,
  createPushAndKneadDrawing,
} from './tuinaDrawings';
import type { TechniqueDrawing } from './types';

/** Keyed by an article's `figureId`. */
export const drawingFactories: Record<string, () => TechniqueDrawing> = {
  'press-and-circle': createPressAndCircleDrawing,
  'finger-cun': createFingerCunDrawing,
  'brow-and-temple-press': createBrowAndTempleDrawing,
  'inner-wrist-press': createInnerWristDrawing,
  'wrist-crease-press': createWristCreaseDrawing,
  'push-and-knead': createPushAndKneadDrawing,
  'child-hand-strokes': createChildHandDrawing,
  'neck-grasp': createNeckGraspDrawing,
  'belly-circles': createBellyCirclesDrawing,
  'lower-back-chafe': createLowerBackChafeDrawing,
  'knee-knead': createKneeKneadDrawing,
  'tool-angle': createToolAngleDrawing,
  'neck-scrape': createNeckScrapeDrawing,
  'upper-back-scrape': createUpperBackScrapeDrawing,
  'face-glide': createFaceGlideDrawing,
  'forearm-scrape': createForearmScrapeDrawing,
};
