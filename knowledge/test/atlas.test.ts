import fc from 'fast-check';
import { getBodyDrawing } from '../src/atlas/body';
import { bodyRegions } from '../src/atlas/bodyRegions';
import { findRegionIdAt, getBodyZones } from '../src/atlas/bodyZones';
import { getFigure, getThumbnailViewBox, layOutFigureLabels } from '../src/atlas/figures';
import {
  clampBox,
  doBoxesOverlap,
  getDistance,
  getDistanceToBox,
  isInsidePolygon,
  PLATE_WIDTH,
} from '../src/atlas/geometry';
import { describeFingerWidths, describePlacement } from '../src/atlas/measurements';
import { getPathPolygon } from '../src/atlas/paths';
import {
  addMirroredDots,
  defineLandmarks,
  placeAlong,
  placeAt,
  placeEvenly,
  placeFrom,
} from '../src/atlas/placements';
import { findMarkerAt, layOutPlateMarkers, MARKER_RADIUS } from '../src/atlas/plateMarkers';
import { plates } from '../src/atlas/plates';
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

  test('placeAlong keeps the proportion on a segment of any size and direction', () => {
    const coordinate = fc.integer({ min: 1, max: 500 });
    fc.assert(
      fc.property(coordinate, coordinate, fc.integer({ min: 1, max: 12 }), (x, y, cun) => {
        const [dot] = placeAlong({ ...scale, to: { ...elbow, position: [x, y] } }, cun).dots;
        expect(getDistance(wrist.position, dot) / getDistance(wrist.position, [x, y])).toBeCloseTo(
          cun / 12,
        );
      }),
      { seed: 1 },
    );
  });

  test('placeFrom starts each step where the previous one ended', () => {
    const { dots } = placeFrom(wrist, [
      { scale, cun: 3, toward: 'down', wording: 'down' },
      { scale, cun: 1, toward: 'left', wording: 'outwards' },
    ]);
    expect(dots).toEqual([[80, 60]]);
  });

  test('placeEvenly leaves both ends free', () => {
    expect(placeEvenly(wrist, elbow, 2).dots).toEqual([
      [100, 80],
      [100, 160],
    ]);
  });

  test('addMirroredDots reflects in the centre line', () => {
    expect(addMirroredDots(placeAt(elbow)).dots).toEqual([
      [100, 240],
      [220, 240],
    ]);
  });

  test('only a long ruler is labelled with its fraction', () => {
    expect(placeAlong(scale, 3).rulers[0].labelLines).toEqual(['3 cun', '4 fingers']);
    expect(placeAlong(scale, 6).rulers[0].labelLines).toEqual(['6 cun', '8 fingers', 'halfway']);
  });

  test('the description gives cun, finger widths and both landmarks', () => {
    expect(describePlacement(placeAlong(scale, 3))).toBe(
      '3 cun (about 4 finger widths) from the wrist crease, a quarter of the way to the elbow crease.',
    );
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

  test('the body regions list exactly the plates that exist', () => {
    const listedIds = bodyRegions.getAll().flatMap(({ plateIds }) => plateIds);
    expect(new Set(listedIds)).toEqual(new Set(plates.getAll().map(({ id }) => id)));
  });
});

describe.each(plates.getAll())('plate $id', (plate) => {
  const acupointIds = Object.keys(plate.placements);
  const markers = layOutPlateMarkers(plate);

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
    const labels = layOutFigureLabels(figure);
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

  test('a tap far from the body selects nothing', () => {
    expect(findRegionIdAt('front', [315, 535])).toBeUndefined();
  });
});
