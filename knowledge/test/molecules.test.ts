import { sumBy } from '../src/arrays';
import { moleculeDrawings } from '../src/library/moleculeDrawings';
import { findRichestOils } from '../src/library/moleculeSources';
import { molecules, singleOils } from '../src/library/oils';
import { skeletalFormulaSchema } from '../src/schemas/moleculeDrawing';
import { findSchemaErrors } from './contentFiles';

const ATOMIC_WEIGHTS = { C: 12.011, H: 1.008, N: 14.007, O: 15.999 };
const VALENCES = { C: 4, N: 3, O: 2 };
const MIN_ATOM_DISTANCE = 15;

const getId = ({ id }) => id;
const findMoleculeIds = (predicate) => molecules.getAll().filter(predicate).map(getId);
const getAllComponents = () => singleOils.getAll().flatMap((oil) => oil.components);
const getDrawnElements = (id) =>
  moleculeDrawings.getById(id).atoms.map(([, , label = 'C']) => label[0]);

function countInFormula(formula, element) {
  const match = formula.match(new RegExp(`${element}(\\d*)`));
  return match ? Number(match[1] || 1) : 0;
}

describe('molecules', () => {
  test('are exactly those that the oils name', () => {
    const namedIds = getAllComponents().map(({ moleculeId }) => moleculeId);
    expect(new Set(molecules.getAll().map(getId))).toEqual(new Set(namedIds));
  });

  test('have the ChEMBL id that the oils give them', () => {
    const mismatches = getAllComponents().filter(
      ({ moleculeId, chemblId }) => molecules.getById(moleculeId).chemblId !== chemblId,
    );
    expect(mismatches).toEqual([]);
  });

  test('have the weight of their formula', () => {
    const hasWrongWeight = ({ formula, molecularWeight }) => {
      const expectedWeight = sumBy(
        Object.entries(ATOMIC_WEIGHTS),
        ([element, weight]) => countInFormula(formula, element) * weight,
      );
      return Math.abs(molecularWeight - expectedWeight) > 0.02;
    };
    expect(findMoleculeIds(hasWrongWeight)).toEqual([]);
  });

  test.each([
    [/^Monoterpene(?! ester)/, /^C10H/],
    [/^Sesquiterpene/, /^C15H/],
    [/terpene$/, /^C\d+H\d+$/],
    [/ (alcohol|aldehyde|ketone|oxide|phenol|ether|furan)$/, /O/],
    [/ (ester|acid)$/, /O[2-9]/],
  ])('in a family matching %s have a formula matching %s', (familyPattern, formulaPattern) => {
    const isMismatch = ({ family, formula }) =>
      familyPattern.test(family) && !formulaPattern.test(formula);
    expect(findMoleculeIds(isMismatch)).toEqual([]);
  });
});

describe('molecule drawings', () => {
  test('match their schema', () => {
    expect(findSchemaErrors('molecule-drawings.json', skeletalFormulaSchema)).toEqual([]);
  });

  test('exist for every molecule', () => {
    expect(moleculeDrawings.getAll().map(getId)).toEqual(molecules.getAll().map(getId));
  });

  test.each(Object.keys(VALENCES))('have as many %s atoms as the formula', (element) => {
    const hasWrongCount = ({ id, formula }) =>
      getDrawnElements(id).filter((symbol) => symbol === element).length !==
      countInFormula(formula, element);
    expect(findMoleculeIds(hasWrongCount)).toEqual([]);
  });

  test('have bond orders that imply the hydrogen count of the formula', () => {
    const hasWrongCount = ({ id, formula }) => {
      const totalValence = sumBy(getDrawnElements(id), (element) => VALENCES[element]);
      const totalBondOrder = sumBy(moleculeDrawings.getById(id).bonds, ([, , style]) =>
        style.startsWith('double') ? 2 : 1,
      );
      return totalValence - 2 * totalBondOrder !== countInFormula(formula, 'H');
    };
    expect(findMoleculeIds(hasWrongCount)).toEqual([]);
  });

  test('keep atoms at least half a bond length apart', () => {
    const isCrowded = ({ id }) =>
      moleculeDrawings
        .getById(id)
        .atoms.some(([x, y], index, atoms) =>
          atoms
            .slice(index + 1)
            .some(([otherX, otherY]) => Math.hypot(x - otherX, y - otherY) < MIN_ATOM_DISTANCE),
        );
    expect(findMoleculeIds(isCrowded)).toEqual([]);
  });
});

describe('findRichestOils', () => {
  const findOilIds = (moleculeId) => findRichestOils(moleculeId).map(({ oil }) => oil.id);

  test('puts the richest oil first', () => {
    expect(findOilIds('eugenol').slice(0, 3)).toEqual(['clove-bud', 'cinnamon-leaf', 'basil-holy']);
  });

  test('returns at most five oils', () => {
    expect(findOilIds('linalool')).toHaveLength(5);
  });

  test('ranks limonene the same whether or not the enantiomer is named', () => {
    expect(findOilIds('limonene')).toEqual(findOilIds('plus-limonene'));
  });

  test('finds an oil for every molecule', () => {
    expect(findMoleculeIds(({ id }) => findOilIds(id).length === 0)).toEqual([]);
  });

  test('returns no oils for an unknown id', () => {
    expect(findOilIds('water')).toEqual([]);
  });
});
