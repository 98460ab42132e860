import { getFigure } from '../src/atlas/figures';
import { getDistance, isInsidePolygon } from '../src/atlas/geometry';
import { getPathPolygon } from '../src/atlas/paths';
import { getCunLength } from '../src/atlas/placements';
import { getDots, getLandmarkPosition, measureCun } from './atlasMeasures';

function isOverRole(acupointId, role) {
  return getFigure(acupointId)
    .plate.layers.filter((layer) => layer.role === role)
    .flatMap((layer) => layer.paths)
    .some((path) => isInsidePolygon(getDots(acupointId)[0], getPathPolygon(path)));
}

describe('lower limb plates', () => {
  test.each([
    ['ST36', 3, 16, 'outerDimple', 'ankleFront'],
    ['ST37', 6, 16, 'outerDimple', 'ankleFront'],
    ['ST40', 8, 16, 'outerAnkle', 'kneeCrease'],
    ['SP6', 3, 13, 'innerAnkle', 'shinHollow'],
    ['SP8', 10, 13, 'innerAnkle', 'shinHollow'],
    ['LR5', 5, 15, 'innerAnkle', 'kneecapTip'],
    ['BL40', 1, 2, 'innerTendon', 'outerTendon'],
    ['BL57', 8, 16, 'ankleLevel', 'kneeCrease'],
    ['BL60', 1, 2, 'outerAnkle', 'achillesTendon'],
    ['KI1', 1, 3, 'secondWeb', 'heel'],
    ['KI3', 1, 2, 'innerAnkle', 'achillesTendon'],
    ['KI6', 1, 3, 'innerAnkle', 'sole'],
    ['88.25', 1, 2, 'hipBone', 'kneeSide'],
  ])('%s is %d/%d of the way from %s to %s', (id, part, whole, fromName, toName) => {
    const [dot] = getDots(id);
    const [from, to] = [fromName, toName].map((name) => getLandmarkPosition(id, name));
    const unitLength = getDistance(from, to) / whole;
    expect(getDistance(from, dot) / unitLength).toBeCloseTo(part);
    expect(getDistance(dot, to) / unitLength).toBeCloseTo(whole - part);
  });

  test.each([
    ['ST34', 2, 'outerCorner', 'thigh'],
    ['SP10', 2, 'innerCorner', 'thigh'],
    ['88.17', 3, 'fingertip', 'thigh'],
    ['77.08', 3, 'outerDimple', 'front'],
    ['77.17', 2.5, 'kneeJoint', 'shin'],
    ['77.21', 3, 'innerAnkle', 'shin'],
    ['KI7', 2, 'ankleHollow', 'shin'],
    ['GB39', 3, 'outerAnkle', 'leg'],
    ['77.01', 3.5, 'sole', 'leg'],
    ['66.03', 0.5, 'toeJoints', 'ankleWidth'],
    ['SP1', 0.1, 'bigNailCorner', 'ankleWidth'],
    ['BL67', 0.1, 'littleNailCorner', 'ankleWidth'],
  ])('%s is %d cun from %s', (id, expectedCun, landmarkName, scaleName) => {
    expect(measureCun(id, landmarkName, scaleName)).toBeCloseTo(expectedCun);
  });

  test.each([
    ['77.17', 0, 'SP9', 'shin'],
    ['77.18', 1.5, '77.17', 'shin'],
    ['SP8', 3, 'SP9', 'shin'],
    ['66.04', 1, '66.03', 'ankleWidth'],
  ])('%s is %d cun from the point %s', (id, expectedCun, otherId, scaleName) => {
    const cunLength = getCunLength(getFigure(id).plate.scales[scaleName]);
    expect(getDistance(getDots(id)[0], getDots(otherId)[0]) / cunLength).toBeCloseTo(expectedCun);
  });

  test('the 13 cun and 15 cun measures of the inner leg agree within 2%', () => {
    const { shin, ankleToKneecap } = getFigure('SP9').plate.scales;
    expect(Math.abs(getCunLength(shin) / getCunLength(ankleToKneecap) - 1)).toBeLessThan(0.02);
  });

  test.each([
    ['ST34', 'SP10'],
    ['ST35', 'EX-LE4'],
    ['ST36', '77.08'],
    ['ST40', 'ST37'],
    ['LR5', 'SP6'],
    ['SP6', 'KI7'],
    ['SP3', 'SP4'],
    ['SP4', 'KI2'],
    ['BL60', 'BL62'],
    ['BL62', 'GB40'],
    ['LR2', 'ST44'],
    ['ST44', 'GB43'],
  ])('%s is drawn left of %s, as on a right limb', (leftId, rightId) => {
    expect(getDots(leftId)[0][0]).toBeLessThan(getDots(rightId)[0][0]);
  });

  test('66.03 is between LR2 and LR3', () => {
    const [[, y]] = getDots('66.03');
    expect(y).toBeGreaterThan(getDots('LR2')[0][1]);
    expect(y).toBeLessThan(getDots('LR3')[0][1]);
  });

  test.each([
    ['LR5', 'bone'],
    ['ST36', 'muscle'],
    ['ST37', 'muscle'],
    ['SP10', 'muscle'],
    ['77.01', 'tendon'],
  ])('%s lies over %s', (id, role) => {
    expect(isOverRole(id, role)).toBe(true);
  });

  test.each([
    ['bone', ['SP3', 'SP4', 'SP6', 'SP8', 'SP9', 'KI2', 'KI3', 'KI6', 'LR3', 'BL60', 'BL62']],
    ['bone', ['GB34', 'GB39', 'GB40', 'GB41', '66.03', '66.04', '66.05', '77.08', '77.22']],
    ['tendon', ['GB31', 'GB40', 'GB41', 'KI7', 'LR8', 'ST34', 'ST41']],
    ['nail', ['SP1', 'BL67']],
  ])('points located beside a %s are not drawn over one: %j', (role, ids) => {
    expect(ids.filter((id) => isOverRole(id, role))).toEqual([]);
  });
});
