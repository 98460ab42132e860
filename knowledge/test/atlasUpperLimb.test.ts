import { getDistance } from '../src/atlas/geometry';
import { getDots, getLandmarkPosition, measureCun } from './atlasMeasures';

const sortByAxis = (ids, axis) =>
  [...ids].sort((left, right) => getDots(left)[0][axis] - getDots(right)[0][axis]);

describe('upper limb plates', () => {
  test.each([
    ['PC6', 2, 12, 'wristCrease', 'elbowCrease'],
    ['PC4', 5, 12, 'wristCrease', 'elbowCrease'],
    ['HT5', 1, 12, 'wristCreaseUlnar', 'elbowCreaseUlnar'],
    ['HT6', 0.5, 12, 'wristCreaseUlnar', 'elbowCreaseUlnar'],
    ['LU6', 7, 12, 'wristCreaseRadial', 'elbowCreaseRadial'],
    ['TE5', 2, 12, 'wristCrease', 'elbow'],
    ['TE6', 3, 12, 'wristCrease', 'elbow'],
    ['LI10', 2, 12, 'elbowCreaseEnd', 'snuffbox'],
    ['LI14', 7, 9, 'elbowCreaseEnd', 'armpitLevel'],
    ['LI4', 1, 2, 'indexKnuckle', 'indexBoneBase'],
    ['LU10', 1, 2, 'thumbKnuckle', 'thumbBoneBase'],
    ['33.10', 3, 12, 'pisiform', 'elbowTip'],
    ['33.11', 6, 12, 'pisiform', 'elbowTip'],
    ['33.12', 1.5, 12, 'elbowTip', 'pisiform'],
  ])('%s is %d/%d of the way from %s to %s', (id, part, whole, fromName, toName) => {
    const from = getLandmarkPosition(id, fromName);
    const to = getLandmarkPosition(id, toName);
    const [dot] = getDots(id);
    expect(getDistance(from, dot) / getDistance(from, to)).toBeCloseTo(part / whole);
    expect(getDistance(dot, to) / getDistance(from, to)).toBeCloseTo(1 - part / whole);
  });

  test.each([
    ['LU7', 1.5, 'wristEdge', 'radial'],
    ['EX-UE8', 0.5, 'secondKnuckleGap', 'thumb'],
    ['22.01', 1, 'thumbWeb', 'thumb'],
    ['22.02', 2, 'thumbWeb', 'thumb'],
    ['22.03', 0.5, 'secondKnuckleGap', 'thumb'],
    ['22.04', 1.2, 'boneJunction', 'thumb'],
    ['22.06', 0.5, 'fourthKnuckleGap', 'thumb'],
    ['22.07', 1.5, 'fourthKnuckleGap', 'thumb'],
    ['22.08', 2.5, 'wristEdge', 'thumb'],
    ['22.09', 1.5, 'wristEdge', 'thumb'],
    ['44.06', 2.5, 'shoulderTip', 'upperArm'],
  ])('%s is %d cun from %s', (id, expectedCun, landmarkName, scaleName) => {
    expect(measureCun(id, landmarkName, scaleName)).toBeCloseTo(expectedCun);
  });

  test.each([
    ['EX-UE7', 2],
    ['EX-UE10', 4],
    ['11.17', 2],
    ['11.24', 2],
    ['11.27', 5],
    ['22.11', 3],
  ])('%s has %d dots', (id, expectedCount) => {
    expect(getDots(id)).toHaveLength(expectedCount);
  });

  test.each([
    [['LU9', 'PC7', 'HT7']],
    [['LU5', 'HT3']],
    [['LU10', 'PC8', 'HT8']],
    [['LU11', 'LI4', 'TE3', 'SI3', 'SI1']],
    [['LI5', 'TE4']],
  ])('%j run from the radial to the ulnar side', (ids) => {
    expect(sortByAxis(ids, 0)).toEqual(ids);
  });

  test('LI4 is proximal to Da Bai and distal to Ling Gu', () => {
    expect(sortByAxis(['LI4', '22.05', '22.04'], 1)).toEqual(['22.04', 'LI4', '22.05']);
  });
});
