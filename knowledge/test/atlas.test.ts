import { spawnSync } from 'node:child_process';
import fc from 'fast-check';
import { getBodyDrawing, getBodyOutline } from '../src/atlas/body';
import { bodyRegions } from '../src/atlas/bodyRegions';
import { findRegionIdAt, getBodyZones } from '../src/atlas/bodyZones';
import { getFigure, getThumbnailViewBox, getFigureLabels } from '../src/atlas/figures';
import {
  clampBox,
  doBoxesOverlap,
  doesSegmentCrossBox,
  doSegmentsCross,
  getBoundingBox,
  getDistance,
  getDistanceToBox,
  isInsidePolygon,
  PLATE_WIDTH,
} from '../src/atlas/geometry';
import {
  describeFingerWidths,
  describeFraction,
  describePlacement,
} from '../src/atlas/measurements';
import { getPathPolygon } from '../src/atlas/paths';
import {
  addMirroredDots,
  defineLandmarks,
  placePointAlong,
  placePointAt,
  placeDotsEvenly,
  placePointFrom,
} from '../src/atlas/placements';
import { findMarkerAt, getPlateMarkers, MARKER_RADIUS } from '../src/atlas/plateMarkers';
import { plates } from '../src/atlas/plates';
import { listSimplifiedShapes } from '../src/atlas/shapes';
import { acupoints } from '../src/library/acupoints';

const getCentre = ({ x, y, width, height }) => [x + width / 2, y + height / 2];

function isOnBody(point, { layers, viewBox }) {
  const paths = layers
    .filter(({ role }) => role === 'skin' || role === 'hair')
    .flatMap((layer) => layer.paths);
  return (
    getDistanceToBox(point, viewBox) === 0 &&
    paths.some((path) => isInsidePolygon(point, getPathPolygon(path)))
  );
}

/** Returns the text of each label that is clipped, or overlaps a dot or another label. */
function findObscuredLabels(labels, dots, dotRadius, viewBox) {
  return labels
    .filter(({ box }) => {
      const clamped = clampBox(box, viewBox);
      return (
        clamped.x !== box.x ||
        clamped.y !== box.y ||
        dots.some((dot) => getDistanceToBox(dot, box) < dotRadius) ||
        labels.some((other) => other.box !== box && doBoxesOverlap(box, other.box))
      );
    })
    .map(({ lines }) => lines.join(' '));
}

describe('placements', () => {
  const { wrist, elbow } = defineLandmarks({
    wrist: ['wrist crease', 100, 0],
    elbow: ['elbow crease', 100, 240],
  });
  const scale = { from: wrist, to: elbow, cun: 12 };

  test('placePointAlong keeps the proportion on a segment of any size and direction', () => {
    const coordinate = fc.integer({ min: 1, max: 500 });
    fc.assert(
      fc.property(coordinate, coordinate, fc.integer({ min: 1, max: 12 }), (x, y, cun) => {
        const [dot] = placePointAlong({ ...scale, to: { ...elbow, position: [x, y] } }, cun).dots;
        expect(getDistance(wrist.position, dot) / getDistance(wrist.position, [x, y])).toBeCloseTo(
          cun / 12,
        );
      }),
      { seed: 1 },
    );
  });

  test('placePointFrom starts each step where the previous one ended', () => {
    const { dots } = placePointFrom(wrist, [
      { scale, cun: 3, toward: 'down', wording: 'down' },
      { scale, cun: 1, toward: 'left', wording: 'outwards' },
    ]);
    expect(dots).toEqual([[80, 60]]);
  });

  test('placeDotsEvenly leaves both ends free', () => {
    expect(placeDotsEvenly(wrist, elbow, 2).dots).toEqual([
      [100, 80],
      [100, 160],
    ]);
  });

  test('addMirroredDots reflects in the centre line', () => {
    expect(addMirroredDots(placePointAt(elbow, 'On the elbow crease.')).dots).toEqual([
      [100, 240],
      [220, 240],
    ]);
  });

  test('only a long ruler is labelled with its fraction', () => {
    expect(placePointAlong(scale, 3).rulers[0].labelLines).toEqual(['3 cun', '4 fingers']);
    expect(placePointAlong(scale, 6).rulers[0].labelLines).toEqual([
      '6 cun',
      '8 fingers',
      'halfway',
    ]);
  });

  test('the description gives cun, finger widths and both landmarks', () => {
    expect(describePlacement(placePointAlong(scale, 3))).toBe(
      '3 cun (about 4 finger widths) from the wrist crease, a quarter of the way to the elbow crease.',
    );
  });

  test('a short ruler omits an inexact fraction', () => {
    expect(describePlacement(placePointAlong({ ...scale, cun: 13 }, 3))).toBe(
      '3 cun (about 4 finger widths) from the wrist crease, towards the elbow crease.',
    );
  });

  test.each([
    [8, 16, 'halfway'],
    [6, 16, 'just over a third of the way'],
    [5, 12, 'just under halfway'],
    [7, 9, 'just over three quarters of the way'],
  ])('%d/%d reads "%s"', (part, whole, expected) => {
    expect(describeFraction(part / whole)?.words).toBe(expected);
  });

  test('a fraction label points at the dot', () => {
    const figure = getFigure('KI1');
    expect(getFigureLabels(figure)[0]).toMatchObject({
      lines: ['1/3 of the way'],
      anchor: figure.placement.dots[0],
    });
  });

  test.each([
    [0.5, '½ thumb'],
    [1, '1 thumb'],
    [1.5, '2 fingers'],
    [2.5, '2½ thumbs'],
  ])('%d cun is %s', (cun, expected) => {
    expect(describeFingerWidths(cun).label).toBe(expected);
  });
});

describe('atlas coverage', () => {
  test('every acupoint is placed on its imageRef plate', () => {
    const unplaced = acupoints
      .getAll()
      .filter(({ id, imageRef }) => !plates.findById(imageRef)?.placements[id]);
    expect(unplaced.map(({ id }) => id)).toEqual([]);
  });

  test('every acupoint has a sentence that locates it', () => {
    const undescribed = acupoints
      .getAll()
      .filter(({ id }) => !/^[A-Z\d].+\.$/.test(describePlacement(getFigure(id).placement)));
    expect(undescribed.map(({ id }) => id)).toEqual([]);
  });

  test('the stored label positions match the output of `npm run content:labels`', () => {
    const scriptPath = require.resolve('../../scripts/generateLabelPositions.ts');
    const { status } = spawnSync(process.execPath, ['--import', 'tsx', scriptPath, '--check'], {
      stdio: 'inherit',
    });
    expect(status).toBe(0);
  });

  test.each([
    ['nape', ['C7', 'T3']],
    ['upper-back', ['C7', 'T3', 'T7']],
    ['lower-back', ['T7', 'L4']],
  ])('%s names the vertebrae %j', (plateId, expected) => {
    expect(plates.getById(plateId).annotations?.map(({ label }) => label)).toEqual(expected);
  });

  test('the body regions list exactly the plates that exist', () => {
    const listedIds = bodyRegions.getAll().flatMap(({ plateIds }) => plateIds);
    expect(new Set(listedIds)).toEqual(new Set(plates.getAll().map(({ id }) => id)));
  });
});

describe.each(plates.getAll())('plate $id', (plate) => {
  const acupointIds = Object.keys(plate.placements);
  const markers = getPlateMarkers(plate);
  const layouts = [
    { id: plate.id, labels: markers.map(({ label }) => label) },
    ...acupointIds.map((id) => ({ id, labels: getFigureLabels(getFigure(id)) })),
  ];

  test('is registered under its own id', () => {
    expect(plates.getById(plate.id)).toBe(plate);
  });

  test('has at most 12 shapes in a thumbnail', () => {
    expect(listSimplifiedShapes(plate.layers).length).toBeLessThanOrEqual(12);
  });

  test('has no leaders that cross each other', () => {
    const crossed = layouts.filter(({ labels }) =>
      labels.some((first) => labels.some((second) => doSegmentsCross(first.leader, second.leader))),
    );
    expect(crossed.map(({ id }) => id)).toEqual([]);
  });

  test('has no leader that passes over an eye', () => {
    const eyeBoxes = plate.layers
      .filter(({ role }) => role === 'eye')
      .flatMap(({ paths }) => paths.map((path) => getBoundingBox(getPathPolygon(path))));
    const doesCrossEye = ({ anchor, leader }) =>
      eyeBoxes.some((box) => getDistanceToBox(anchor, box) > 0 && doesSegmentCrossBox(leader, box));
    expect(layouts.filter(({ labels }) => labels.some(doesCrossEye)).map(({ id }) => id)).toEqual(
      [],
    );
  });

  test('hides no landmark under a code label', () => {
    const hidden = Object.values(plate.placements)
      .flatMap(({ landmarks }) => landmarks)
      .filter(({ position }) =>
        markers.some(({ label }) => getDistanceToBox(position, label.box) === 0),
      );
    expect(hidden).toEqual([]);
  });

  test('has the standard origin and width', () => {
    expect(plate.viewBox).toMatchObject({ x: 0, y: 0, width: PLATE_WIDTH });
  });

  test('uses only absolute path commands with finite coordinates', () => {
    const paths = plate.layers.flatMap((layer) => layer.paths);
    expect(paths.filter((path) => !/^M[MLQCZ\d\s.,-]+$/.test(path))).toEqual([]);
  });

  test('has its locator on the body', () => {
    expect(isOnBody(plate.locator.position, getBodyDrawing(plate.locator.side))).toBe(true);
  });

  test('places only its own acupoints', () => {
    expect(acupointIds.filter((id) => acupoints.getById(id).imageRef !== plate.id)).toEqual([]);
  });

  test('has every dot on the body, inside the view box', () => {
    const misplacedIds = acupointIds.filter((id) =>
      plate.placements[id].dots.some((dot) => !isOnBody(dot, plate)),
    );
    expect(misplacedIds).toEqual([]);
  });

  test('has every dot inside its thumbnail', () => {
    const croppedIds = acupointIds.filter((id) =>
      plate.placements[id].dots.some(
        (dot) => getDistanceToBox(dot, getThumbnailViewBox(getFigure(id))) > 0,
      ),
    );
    expect(croppedIds).toEqual([]);
  });

  test('has no obscured code label', () => {
    const labels = markers.map(({ label }) => label);
    const dots = markers.flatMap((marker) => marker.dots);
    expect(findObscuredLabels(labels, dots, MARKER_RADIUS, plate.viewBox)).toEqual([]);
  });

  test('selects each acupoint by a tap on its label', () => {
    const selectedIds = markers.map(
      ({ label }) => findMarkerAt(markers, getCentre(label.box))?.acupointId,
    );
    expect(selectedIds).toEqual(acupointIds);
  });

  test.each(acupointIds)('has no obscured label in the figure of %s', (id) => {
    const figure = getFigure(id);
    const labels = getFigureLabels(figure);
    expect(labels.length).toBeGreaterThan(0);
    expect(
      findObscuredLabels(labels, figure.placement.dots, figure.haloRadius, plate.viewBox),
    ).toEqual([]);
  });
});

describe('body map', () => {
  test.each(['front', 'back'])(
    'each %s region is selected by its label and by its anchor',
    (side) => {
      for (const { regionId, label } of getBodyZones(side)) {
        expect(findRegionIdAt(side, getCentre(label.box))).toBe(regionId);
        expect(findRegionIdAt(side, label.anchor)).toBe(regionId);
      }
    },
  );

  test.each(['front', 'back'])('any tap on the %s of the body selects a region', (side) => {
    const bodyPoint = fc
      .tuple(fc.nat(PLATE_WIDTH), fc.nat(540))
      .filter((point) => isOnBody(point, getBodyDrawing(side)));
    fc.assert(
      fc.property(bodyPoint, (point) => {
        expect(findRegionIdAt(side, point)).toBeDefined();
      }),
      { seed: 1 },
    );
  });

  test.each(['front', 'back'])('each %s label is level with its region', (side) => {
    for (const { regionId, label } of getBodyZones(side)) {
      expect(findRegionIdAt(side, [label.anchor[0], getCentre(label.box)[1]])).toBe(regionId);
    }
  });

  test.each(['front', 'back'])('no %s label covers the body', (side) => {
    const outline = getPathPolygon(getBodyOutline());
    const covering = getBodyZones(side).filter(({ label }) =>
      outline.some((vertex) => getDistanceToBox(vertex, label.box) === 0),
    );
    expect(covering.map(({ regionId }) => regionId)).toEqual([]);
  });

  test.each([
    ['front', [160, 274], 'lower-abdomen'],
    ['back', [146, 274], 'hip'],
    ['front', [104, 235], 'elbow'],
  ])('a %s tap at %j selects %s', (side, position, expected) => {
    expect(findRegionIdAt(side, position)).toBe(expected);
  });

  test('a tap far from the body selects nothing', () => {
    expect(findRegionIdAt('front', [315, 535])).toBeUndefined();
  });
});
