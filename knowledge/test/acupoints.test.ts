import { CHANNELS, DONG_ZONES } from '../src/taxonomy';
import { findDuplicates, readRecords } from './contentFiles';

const points = readRecords('acupoints').map(([, point]) => point);

const getPoint = (pointId) => points.find(({ id }) => id === pointId);
const findIds = (predicate) => points.filter(predicate).map(({ id }) => id);
const joinCautions = (point) => point.cautions.join(' ');
const joinProse = (point) =>
  [
    point.location,
    ...point.findingSteps,
    point.locationNote,
    point.howToPress,
    ...point.cautions,
  ].join(' ');

describe('coverage', () => {
  test.each([
    ['classical', 120],
    ['dong', 30],
  ])('the %s school has at least %i points', (school, minimum) => {
    expect(findIds((point) => point.school === school).length).toBeGreaterThanOrEqual(minimum);
  });

  test('all 14 channels, the extra points and every Dong’s zone have a point', () => {
    expect(new Set(points.map(({ channel }) => channel))).toEqual(
      new Set([...CHANNELS, ...DONG_ZONES]),
    );
  });
});

describe('names', () => {
  test('name is the pinyin, joined, capitalised and without tones', () => {
    const expectedNames = points.map(({ pinyin }) =>
      pinyin
        .normalize('NFD')
        .replace(/[^a-z]/g, '')
        .replace(/^./, (letter) => letter.toUpperCase()),
    );
    expect(points.map(({ name }) => name)).toEqual(expectedNames);
  });

  test('no name or alias is used twice', () => {
    const names = points.flatMap(({ name, englishName, chineseName, aliases }) => [
      name,
      englishName,
      chineseName,
      ...aliases,
    ]);
    expect(findDuplicates(names.map((name) => name.toLowerCase()))).toEqual([]);
  });
});

describe('text', () => {
  test.each(['location', 'howToPress'])('no two points share their %s', (field) => {
    expect(findDuplicates(points.map((point) => point[field]))).toEqual([]);
  });

  test('every code in the prose is a point in the atlas', () => {
    const codes = points.flatMap(
      (point) => joinProse(point).match(/\b(?:[A-Z]{2}\d+|\d{2,4}\.\d\d)\b/g) ?? [],
    );
    expect(codes.filter((code) => !getPoint(code))).toEqual([]);
  });

  test('uses name no cure or serious disease', () => {
    const claim = /\b(?:cure|treat|heal|cancer|stroke|epilep|diabet|asthma|hepatitis|pneumonia)/i;
    expect(findIds(({ uses }) => claim.test(uses.join(' ')))).toEqual([]);
  });

  test('points on the back ask for another person', () => {
    expect(
      findIds(
        ({ imageRef, findingSteps }) =>
          ['upper-back', 'lower-back'].includes(imageRef) &&
          !/another person/i.test(findingSteps.join(' ')),
      ),
    ).toEqual([]);
  });

  test.each([
    ['PC6', '2 cun above the wrist crease'],
    ['SP6', '3 cun above the tip of the inner ankle bone'],
    ['ST36', '3 cun below ST35'],
    ['CV6', '1.5 cun below the navel'],
    ['GV20', '5 cun behind the front hairline'],
    ['GB8', '1.5 cun inside the hairline'],
  ])('%s is %s, as in the WHO standard', (id, expected) => {
    expect(getPoint(id).location).toContain(expected);
  });
});

describe('cautions', () => {
  test('a point has a pregnancy caution exactly when it has the pregnancy flag', () => {
    expect(findIds((point) => /pregnan/.test(joinCautions(point)))).toEqual(
      findIds(({ avoid }) => avoid.includes('pregnancy')),
    );
  });

  test.each(['LI4', 'SP6', 'GB21', 'BL32', 'BL60', 'BL67', '22.04', '22.05'])(
    '%s has the pregnancy flag',
    (id) => {
      expect(getPoint(id).avoid).toContain('pregnancy');
    },
  );

  test('abdominal points have the pregnancy flag', () => {
    expect(
      findIds(({ imageRef, avoid }) => imageRef === 'abdomen' && !avoid.includes('pregnancy')),
    ).toEqual([]);
  });

  test.each([...findIds(({ imageRef }) => imageRef === 'face'), 'EX-HN5', 'ST8', 'GV24'])(
    '%s, near the eyes, nose or mouth, says to use no oil',
    (id) => {
      expect(joinCautions(getPoint(id))).toMatch(/no oil/);
    },
  );

  test.each(['SI19', 'GB2', 'TE17'])('%s keeps oil out of the ear', (id) => {
    expect(joinCautions(getPoint(id))).toMatch(/oil[^.]* ear\b/);
  });

  test.each(findIds(({ imageRef }) => imageRef === 'head-top'))(
    '%s warns of a child’s soft spot',
    (id) => {
      expect(joinCautions(getPoint(id))).toMatch(/soft spot/);
    },
  );

  test.each(['SP6', 'SP8', 'BL40', 'BL57'])('%s warns of a swollen calf', (id) => {
    expect(joinCautions(getPoint(id))).toMatch(/calf[^.]* swollen/);
  });

  test('CV22, on the throat, is light touch only', () => {
    expect(getPoint('CV22').howToPress).toMatch(/light touch only/);
  });
});
