import type { PlantPart } from '@fragrant-path/knowledge/taxonomy';
import {
  drawCircles,
  drawLeaves,
  drawLines,
  drawPetals,
  repeatRadially,
  type Placement,
} from './shapes';

export type EmblemSubject = PlantPart | 'blend';
export type EmblemLayer = [fill: 'none' | 'light' | 'medium' | 'dark', pathData: string];

const STAR_ANISE_PODS = repeatRadially([24, 24.5, 0, 14.5, 7], 7, 3);
const STAR_ANISE_SEEDS = repeatRadially([24, 24.5, 0, 5, 1.8], 7, 7.5);

const NEEDLES = [0, 1, 2, 3, 4, 5].flatMap((index) =>
  [-6, 84].map((angle): Placement => [
    12 + index * 3,
    31.4 - index * 3.6,
    angle,
    9.5 - index * 0.6,
    0,
  ]),
);

/** Layers from back to front, on a 48 × 48 grid. */
export const EMBLEM_LAYERS: Record<EmblemSubject, EmblemLayer[]> = {
  flower: [
    ['medium', drawLeaves([24, 40, -62, 11, 5], [24, 40, 62, 11, 5])],
    ['none', 'M24 22V41'],
    ['light', drawPetals(...repeatRadially([24, 19.5, 0, 12, 9.2], 5))],
    ['medium', drawCircles([24, 19.5, 4])],
  ],
  leaf: [
    ['light', drawLeaves([20, 35, -32, 20, 11])],
    ['none', 'M20 35L13.5 24.5'],
    ['medium', 'M21 34C14 22 24 11 37 9C41 22 35 35 21 34Z'],
    ['none', 'M18.5 40Q23 27 32 16M24 28.3L31.5 27M27.6 22.2L33.5 21.3M24 28.3L23 22'],
  ],
  herb: [
    ['none', 'M23 41Q24.5 30 24 17'],
    ['medium', drawLeaves([23.6, 36, -68, 15, 8], [23.6, 36, 68, 15, 8], [24, 18, 0, 11, 6.5])],
    ['light', drawLeaves([24, 25.5, -56, 13.5, 7], [24, 25.5, 56, 13.5, 7])],
    ['none', drawLines([23.6, 36, -68, 8, 0], [23.6, 36, 68, 8, 0])],
  ],
  grass: [
    [
      'light',
      'M22 39C22 27 19 17 12 11C15 20 16 30 19 39ZM26 39C26 27 30 18 37 13C33 21 32 30 29 39Z',
    ],
    [
      'medium',
      'M22 39C19 31 14 26 8 25C13 29 16 34 17.5 39ZM26 39C29 32 34 28 40 27C35 30 32 35 30.5 39Z',
    ],
    ['medium', 'M22 39C20 27 21 16 27 7C26 18 27 28 26 39Z'],
    ['none', 'M14 39H34'],
  ],
  needle: [
    ['none', 'M9 35L29 11' + drawLines(...NEEDLES)],
    ['medium', drawLeaves([32, 24.5, 180, 17, 13.5])],
    ['light', 'M25.6 30Q26.5 24.5 32 24.5Q37.5 24.5 38.4 30Q35.5 33 32 29.5Q28.5 33 25.6 30Z'],
    [
      'none',
      'M28.5 31.5Q32 38 35.5 31.5M27 35.5Q29 36.5 30.7 34.5M37 35.5Q35 36.5 33.3 34.5M32 24.5V22.5',
    ],
  ],
  peel: [
    ['medium', drawCircles([20, 25, 12])],
    ['light', drawLeaves([20.5, 13, 66, 13, 6])],
    ['medium', 'M19 31.5L41 24.5A11.5 11.5 0 0 1 19 31.5Z'],
    ['light', 'M21.8 30.6L38.2 25.4A8.6 8.6 0 0 1 21.8 30.6Z'],
    ['none', drawLines([30, 28, 117, 8.6, 0], [30, 28, 162, 8.6, 0], [30, 28, 207, 8.6, 0])],
    ['none', 'M20.5 15.5Q21 12 19 9.5M13 22h.1M16 25h.1M12.5 27h.1'],
  ],
  fruit: [
    ['none', 'M25 12Q18 16 15.5 22M25 12Q30 17 32.5 22M25 12Q23 20 24 29M25 12L22 8'],
    ['light', drawLeaves([25, 12, 78, 13, 6]) + drawCircles([14.5, 26.5, 6], [33.5, 26.5, 6])],
    ['medium', drawCircles([24, 33.5, 7])],
    ['dark', drawCircles([13, 28.5, 0.4], [35, 28.5, 0.4], [24, 36.8, 0.5])],
  ],
  seed: [
    ['medium', drawLeaves(...STAR_ANISE_PODS)],
    ['light', drawCircles([24, 24.5, 4.6])],
    ['dark', drawLeaves(...STAR_ANISE_SEEDS)],
  ],
  root: [
    ['light', drawLeaves([25, 19, -50, 12.5, 5.5], [25, 19, 66, 12.5, 5.5])],
    ['light', drawLeaves([25, 19, 8, 12.5, 5.5])],
    [
      'medium',
      'M25 17.5C31 18 32 22.5 30 27.5C29 31 30 35 33.5 38.5C29 37.5 26 35 24.5 32.5C23 36.5 20 39.5 16 41C19.5 36 19.5 32 18.7 27C17.5 21 19.5 17.3 25 17.5Z',
    ],
    [
      'none',
      'M18.6 23H22.5M30.4 26H26.5M19 28.5H22M18.7 27Q14 27 12 31M30 28.5Q34.5 28.5 36.5 32M19 33.5Q15.5 33 13.5 36M22.5 36.3Q24.8 38 24.8 41',
    ],
  ],
  wood: [
    ['light', drawLeaves([34, 27, 35, 11, 5])],
    [
      'medium',
      'M11.5 17V30Q11.5 35 8 37Q13 38.5 16.5 36.5Q22.5 42 28 36.5Q32 38.5 37 37Q33.5 35 33.5 30V17Z',
    ],
    ['light', 'M11.5 17a11 6.5 0 1 0 22 0a11 6.5 0 1 0-22 0Z'],
    [
      'none',
      'M16.5 17a6 3 0 1 0 12 0a6 3 0 1 0-12 0M21.8 17H23.2M16.5 26.5V31.5M22.5 28V35M28.5 26.5V30.5',
    ],
  ],
  bark: [
    ['light', 'M9.5 27.5L27 9.5C30 6.5 36 12 33 15.5L16 34Z'],
    ['medium', 'M18 32.5L33.5 15C37 12 42.5 17.5 39.5 21L25 39Z'],
    ['light', drawCircles([21.5, 35.7, 4.8])],
    ['medium', drawCircles([12.7, 30.8, 4.6])],
    [
      'none',
      'M25.5 33C21 30.5 18.5 36 21.5 37Q23 37 23 35.5M16.5 28.2C12.2 25.8 9.8 31 12.7 32Q14.2 32 14.2 30.6M25.5 33L36 20M16.5 28.2L28.5 14.5',
    ],
  ],
  resin: [
    ['medium', 'M22 8C25 15 33 21 33 29A11 10.5 0 0 1 11 29C11 21 19 15 22 8Z'],
    [
      'light',
      'M28 33L32 27.5L38 28.5L40.5 35L36.5 39.5H30ZM35.5 10Q36 14 39.5 14.5Q36 15 35.5 19Q35 15 31.5 14.5Q35 14 35.5 10Z',
    ],
    ['none', 'M15.3 28.5Q15.3 33.5 20 35.2M28 33L34.5 33.5L38 28.5M34.5 33.5L36.5 39.5'],
  ],
  blend: [
    [
      'medium',
      'M17.5 15V10.5a3.5 3.5 0 0 1 7 0V15ZM17.5 19.5V21C14 21.7 12 23.5 12 27V37Q12 40.5 15.5 40.5H26.5Q30 40.5 30 37V27C30 23.5 28 21.7 24.5 21V19.5Z',
    ],
    [
      'light',
      'M16 15H26V19.5H16ZM12 27.5H30V36.5H12ZM35.5 13C36.5 15.5 39 17.5 39 20a3.5 3.5 0 0 1-7 0C32 17.5 34.5 15.5 35.5 13Z',
    ],
    ['dark', drawLeaves([18.7, 33.5, 57, 5.6, 2.2])],
  ],
};
