import { getFigure } from '../src/atlas/figures';
import { getDistance, isInsidePolygon, mirrorPoint, PLATE_WIDTH } from '../src/atlas/geometry';
import { describePlacement } from '../src/atlas/measurements';
import { getPathPolygon } from '../src/atlas/paths';
import { getCunLength } from '../src/atlas/placements';
import { acupoints } from '../src/library/acupoints';
import { getDots, getLandmarkPosition, measureCun } from './atlasMeasures';

const MIDLINE_X = PLATE_WIDTH / 2;
const SYMMETRIC_PLATE_IDS = ['face', 'nape', 'chest', 'abdomen', 'upper-back', 'lower-back'];

const isMidlinePoint = (id) => /^(CV\d+|GV\d+|EX-HN3|1010\.0[18])$/.test(id);

function getPolygons(id, role) {
  return getFigure(id)
    .plate.layers.filter((layer) => layer.role === role)
    .flatMap(({ paths }) => paths.map(getPathPolygon));
}

/** Counts the drawn bones that the vertical line at `x` meets between `startY` and `endY`. */
function countBones(id, x, startY, endY) {
  const samples = Array.from({ length: endY - startY }, (_, index) => startY + index);
  return getPolygons(id, 'bone').filter((polygon) =>
    samples.some((y) => isInsidePolygon([x, y], polygon)),
  ).length;
}

describe('head and trunk plates', () => {
  test.each([
    ['CV12', 4, 8, 'navel', 'ribNotch'],
    ['CV9', 1, 8, 'navel', 'ribNotch'],
    ['CV6', 1.5, 5, 'navel', 'pubicBone'],
    ['CV4', 3, 5, 'navel', 'pubicBone'],
    ['CV3', 4, 5, 'navel', 'pubicBone'],
    ['GB21', 1, 2, 'c7', 'shoulderTip'],
    ['SI11', 1, 3, 'bladeRidge', 'bladeTip'],
    ['GB30', 1, 3, 'trochanter', 'sacralHiatus'],
    ['BL32', 1, 2, 'iliacSpine', 's2'],
    ['GV26', 1, 2, 'noseBase', 'upperLip'],
    ['EX-HN3', 1, 2, 'browHead', 'otherBrowHead'],
    ['1010.08', 0.3, 3, 'glabella', 'hairline'],
    ['Anmian', 1, 2, 'behindEarlobe', 'skullHollow'],
    ['GV20', 1, 2, 'rightEarTop', 'leftEarTop'],
    ['GV23', 1, 5, 'hairline', 'crown'],
    ['GV24', 0.5, 5, 'hairline', 'crown'],
  ])('%s is %d/%d of the way from %s to %s', (id, part, whole, fromName, toName) => {
    const [from, to] = [fromName, toName].map((name) => getLandmarkPosition(id, name));
    const expected = from.map((start, axis) => start + ((to[axis] - start) * part) / whole);
    expect(getDots(id)[0]).toEqual(expected.map((coordinate) => expect.closeTo(coordinate)));
  });

  test.each([
    ['ST21', 4, 8, 'ribNotch'],
    ['ST28', 3, 5, 'pubicBone'],
    ['ST29', 4, 5, 'pubicBone'],
    ['EX-CA1', 4, 5, 'pubicBone'],
  ])('%s is level with %d/%d of the way from the navel to %s', (id, part, whole, toName) => {
    const navelY = getLandmarkPosition(id, 'navel')[1];
    const span = getLandmarkPosition(id, toName)[1] - navelY;
    expect((getDots(id)[0][1] - navelY) / span).toBeCloseTo(part / whole);
  });

  test.each([
    ...['KI27', 'ST21', 'ST25', 'ST28', 'ST29'].map((id) => [id, 2, 'chest']),
    ['EX-CA1', 3, 'chest'],
    ['SP15', 4, 'chest'],
    ['LR14', 4, 'chest'],
    ['LU1', 6, 'chest'],
    ...[12, 13, 15, 17, 18, 20, 21, 23, 25, 28].map((number) => [`BL${number}`, 1.5, 'back']),
    ['EX-B1', 0.5, 'back'],
    ['EX-B7', 3.5, 'back'],
  ])('%s is %d cun from the midline', (id, expected, scaleName) => {
    const cunLength = getCunLength(getFigure(id).plate.scales[scaleName]);
    expect(Math.abs(getDots(id)[0][0] - MIDLINE_X) / cunLength).toBeCloseTo(expected);
  });

  test.each([
    ['GB14', 1, 'browMiddle'],
    ['GB8', 1.5, 'hairlineAboveEar'],
    ['ST8', 0.5, 'hairlineCorner'],
    ['ST6', 0.75, 'jawAngle'],
    ['EX-HN5', 0.75, 'browEyeMidpoint'],
  ])('%s is %d cun from %s', (id, expected, landmarkName) => {
    expect(measureCun(id, landmarkName, 'forehead')).toBeCloseTo(expected);
  });

  test.each([
    ['GV14', 0, 'c7'],
    ['EX-B1', 0, 'c7'],
    ['BL12', 2, 'c7'],
    ['BL13', 3, 'c7'],
    ['BL15', 2, 't3'],
    ['BL17', 7, 'c7'],
    ['BL18', 2, 't7'],
    ['BL20', 4, 't7'],
    ['BL21', 5, 't7'],
    ['BL23', 7, 't7'],
    ['GV4', 7, 't7'],
    ['BL25', 9, 't7'],
    ['GV3', 0, 'l4'],
    ['EX-B7', 0, 'l4'],
  ])('%s is below the spinous process drawn %d down from %s', (id, expected, landmarkName) => {
    const startY = getLandmarkPosition(id, landmarkName)[1];
    expect(countBones(id, MIDLINE_X, startY, getDots(id)[0][1]) - 1).toBe(expected);
  });

  test.each([
    ['LU1', 1],
    ['CV17', 4],
    ['LR14', 6],
  ])('%s is level with the space below drawn rib %d', (id, expected) => {
    const [x, collarboneY] = getLandmarkPosition(id, 'collarbone');
    // The first rib ends medial to the midclavicular line.
    expect(countBones(id, x - 12, collarboneY, getDots(id)[0][1]) - 1).toBe(expected);
  });

  test.each([
    ['ST25', 'navel'],
    ['SP15', 'navel'],
    ['LI20', 'nostrilFlare'],
    ['BL28', 'sacralMidline'],
    ['BL32', 'sacralMidline'],
  ])('%s is level with %s', (id, landmarkName) => {
    expect(getDots(id)[0][1]).toBeCloseTo(getLandmarkPosition(id, landmarkName)[1]);
  });

  test.each(['GB14', 'EX-HN4', 'ST2'])('%s is in line with the pupil', (id) => {
    expect(getDots(id).map(([x]) => x)).toContain(getLandmarkPosition(id, 'pupil')[0]);
  });

  test.each(['ST8', 'GB8', 'GB20', 'GV23', 'GV24'])('%s is inside the hairline', (id) => {
    expect(isInsidePolygon(getDots(id)[0], getPolygons(id, 'hair')[0])).toBe(true);
  });

  test('1010.20 is outside the lips', () => {
    const [dot] = getDots('1010.20');
    expect(getPolygons('1010.20', 'lip').map((lip) => isInsidePolygon(dot, lip))).toEqual([
      false,
      false,
    ]);
  });

  test('EX-HN1 is four dots, each 1 cun from GV20', () => {
    const cunLength = getCunLength(getFigure('GV20').plate.scales.scalp);
    const distances = getDots('EX-HN1').map((dot) => getDistance(dot, getDots('GV20')[0]));
    expect(distances).toEqual(Array(4).fill(expect.closeTo(cunLength)));
  });

  test('a point measured in a finger width is described without cun', () => {
    expect(describePlacement(getFigure('ST6').placement)).toBe(
      'One finger width forward and up from the corner of the jaw.',
    );
  });

  test('every midline point has one dot, on the midline', () => {
    for (const { id } of acupoints.getAll().filter(({ id }) => isMidlinePoint(id))) {
      expect([id, getDots(id).map(([x]) => x)]).toEqual([id, [MIDLINE_X]]);
    }
  });

  test('every paired point on a symmetric plate shows both sides', () => {
    const pairedPoints = acupoints
      .getAll()
      .filter(({ id, imageRef }) => SYMMETRIC_PLATE_IDS.includes(imageRef) && !isMidlinePoint(id));
    for (const { id } of pairedPoints) {
      const [dot, ...otherDots] = getDots(id);
      expect([id, otherDots]).toEqual([id, [mirrorPoint(dot)]]);
    }
  });
});
