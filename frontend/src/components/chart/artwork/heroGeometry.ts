// The Home scene on a 480 × 300 grid. A narrower screen crops it from the left.
import {
  drawCircles,
  drawLeaves,
  drawLines,
  drawPetals,
  getPoint,
  repeatRadially,
  type Circle,
  type Placement,
} from './shapes';

const WHORL_SPACING = 6.5;

const LAVENDER_STEMS: Placement[] = [
  [450, 290, -4, 74, 0],
  [454, 290, 5, 94, 0],
  [458, 290, 12, 52, 0],
  [382, 290, -17, 56, 0],
  [116, 294, -11, 62, 0],
  [120, 294, 4, 72, 0],
  [124, 294, 21, 56, 0],
  [36, 294, -8, 56, 0],
  [41, 294, 13, 64, 0],
];

const PINK_BLOSSOMS: Circle[] = [
  [455, 57, 11],
  [414, 73, 8.5],
  [464, 92, 8],
  [186, 262, 6],
  [352, 266, 5],
];

const PALE_BLOSSOMS: Circle[] = [
  [434, 62, 8.5],
  [440, 37, 7.5],
  [434, 272, 8],
  [173, 270, 5],
  [200, 268, 4.5],
];

function drawBlossoms(blossoms: Circle[]): string {
  // Using x as the angle gives each blossom a different rotation.
  return drawPetals(
    ...blossoms.flatMap(([x, y, radius]) => repeatRadially([x, y, x, radius, radius * 0.85], 5)),
  );
}

/** Draws a pair of buds on every lavender stem at each index, counted from the tip. */
function drawWhorls(whorlIndexes: number[]): string {
  const buds = LAVENDER_STEMS.flatMap((stem) => {
    const [, , angle, length] = stem;
    return whorlIndexes.flatMap((index) => {
      const [x, y] = getPoint(stem, length - index * WHORL_SPACING);
      return [-40, 40].map((spread): Placement => [x, y, angle + spread, 6.5 + index * 0.8, 4.4]);
    });
  });
  return drawPetals(...buds);
}

const lavenderTips = LAVENDER_STEMS.map((stem): Placement => {
  const [, , angle, length] = stem;
  return [...getPoint(stem, length), angle, 10, 4];
});

const lavenderLeaves = LAVENDER_STEMS.flatMap(([x, y, angle]) =>
  [-26, 28].map((spread): Placement => [x, y, angle + spread, 30, 5]),
);

export const HERO_PATHS = {
  clouds:
    'M338 140a5 5 0 0 1 1-10h6a9 9 0 0 1 15-7a12 12 0 0 1 22 5a7 7 0 0 1 9 3h6a4.5 4.5 0 0 1 0 9Z' +
    'M172 184a4 4 0 0 1 0-8h8a9 9 0 0 1 16-4a7 7 0 0 1 12 4h10a4 4 0 0 1 0 8Z',
  farHills:
    'M0 208C14 206 20 190 34 190S54 210 70 208S88 194 100 196S122 214 146 210C166 207 170 188 184 188S202 208 218 206S236 196 250 199C270 204 276 172 292 172C306 172 306 190 318 188C332 186 332 150 348 150C362 150 362 172 374 170C386 168 386 140 399 140C410 140 412 156 420 152C430 146 430 112 446 112C462 112 462 144 480 146V250H0Z',
  middleHills:
    'M226 240C252 232 256 204 272 204C284 204 286 216 298 214C312 212 316 196 330 196H344C356 197 358 208 368 204C380 198 378 166 393 166C408 166 408 192 422 190C440 188 442 146 460 146C470 146 474 158 480 164V256H226Z',
  nearHills: 'M0 226C24 210 44 212 66 222S106 208 134 212S170 228 196 220S240 220 280 238V262H0Z',
  pavilionRoof: 'M337 173Q341 182 351 182Q349 186 344 186H330Q325 186 323 182Q333 182 337 173Z',
  pavilionFrame: 'M337 171V175M331 186V196M343 186V196M331 192.5H343M329 196.5H345',
  birds: 'M366 96q4-3 7 1q3-5 8-4M352 108q3-2 5 1q2-4 6-3',
  farMeadow: 'M0 246C70 232 140 246 210 238S300 220 345 222S430 230 480 220V300H0Z',
  nearMeadow: 'M0 264C70 248 150 248 220 260S380 240 480 248V300H0Z',
  path: 'M334 221.7C318 224 298 227 300 233C302 239 322 240 312 246C300 253 246 254 232 272C225 282 228 292 232 300H322C296 290 282 280 292 271C302 262 342 258 340 245C338 235 314 235 314 231C314 227 330 224 341 221.8Z',
  bottleShadow: 'M381 272a28 5 0 1 0 56 0a28 5 0 1 0-56 0Z',
  bottle:
    'M402 213V221C402 226 387 227 387 240V264Q387 273 396 273H422Q431 273 431 264V240C431 227 416 226 416 221V213Z',
  bottleCollar: 'M402 208H416a3 3 0 0 1 0 7H402a3 3 0 0 1 0-7Z',
  bottleLabel: drawCircles([409, 252, 12.5]) + drawLeaves([391.5, 241, 36, 13, 3]),
  labelSprig: drawLeaves([409, 259, 0, 15, 5.5], [409, 259, -48, 10.5, 4], [409, 259, 48, 10.5, 4]),
  fragrance:
    'M408 203C398 191 416 187 417 175C418 163 402 160 400 169C399 175 407 177 408 171M415 202C412 196 421 193 423 186',
  stems: drawLines(...LAVENDER_STEMS),
  leaves: drawLeaves(...lavenderLeaves, [186, 276, -30, 11, 4], [187, 276, 32, 11, 4]),
  darkBuds: drawWhorls([1, 3]) + drawPetals(...lavenderTips),
  paleBuds: drawWhorls([0, 2, 4]),
  branch:
    'M482 48C464 52 452 62 436 63S412 76 396 76M466 53Q452 38 428 33M482 72Q470 80 464 92L450 99',
  pinkBlossoms:
    drawBlossoms(PINK_BLOSSOMS) +
    drawCircles([395, 76, 3], [426, 32.5, 3], [449, 99.5, 2.8]) +
    drawPetals([388, 94, 50, 6, 4.5], [366, 160, -50, 6, 4]),
  paleBlossoms: drawBlossoms(PALE_BLOSSOMS),
  stamens: drawCircles(
    ...[...PINK_BLOSSOMS, ...PALE_BLOSSOMS].map(([x, y, radius]): Circle => [x, y, radius / 4]),
  ),
};
