import { sortDescending } from '@fragrant-path/knowledge/arrays';
import { capitalize, formatList } from '@fragrant-path/knowledge/formatting';
import { molecules, singleOils } from '@fragrant-path/knowledge/library/oils';
import { memoize } from '@fragrant-path/knowledge/memoize';
import type { Molecule } from '@fragrant-path/knowledge/schemas/molecule';
import { splitWords } from '@fragrant-path/knowledge/text/tokenizeText';
import { citeRecords } from '../citations';
import type { Answer } from '../composeReply';
import type { Question } from '../reading/question';
import { formatOil, joinSentences } from '../wording';
import { formatShare } from './oilFacts';
import { describeOilWarnings } from './oilWarnings';

const MAX_SOURCE_COUNT = 5;

/** Keyed by the last word of the name, so that "cineole" finds 1,8-cineole. */
const getMoleculesByWord = memoize(
  () =>
    new Map(
      sortDescending(molecules.getAll(), ({ name }) => name.length).map((molecule) => [
        splitWords(molecule.name).at(-1),
        molecule,
      ]),
    ),
);

export function describeMolecule(molecule: Molecule, { person }: Question): Answer {
  const sources = sortDescending(
    singleOils
      .getAll()
      .flatMap((oil) =>
        oil.components
          .filter(({ moleculeId }) => moleculeId === molecule.id)
          .map((component) => ({ oil, component })),
      ),
    ({ component }) => component.maxPct ?? 0,
  ).slice(0, MAX_SOURCE_COUNT);
  const oils = sources.map(({ oil }) => oil);
  return {
    paragraphs: [
      joinSentences(
        `${capitalize(molecule.name)} (${molecule.formula}) belongs to the ${molecule.family.toLowerCase()} family.`,
        molecule.odour.length > 0 && `Its smell is described as ${formatList(molecule.odour)}.`,
      ),
      sources.length > 0 &&
        `The richest sources in this guide are ${formatList(sources.map(({ oil, component }) => formatOil(oil) + formatShare(component)))}.`,
      describeOilWarnings(oils, person),
    ],
    citations: citeRecords('oil', oils),
  };
}

export function findMolecule(text: string): Molecule | undefined {
  const [byLastWord] = splitWords(text).flatMap((word) => getMoleculesByWord().get(word) ?? []);
  if (!byLastWord) return undefined;
  const namedMolecules = molecules
    .getAll()
    .filter(({ name }) => text.toLowerCase().includes(name.toLowerCase()));
  return (
    sortDescending(namedMolecules, ({ name }) => name.length)[0] ??
    (byLastWord.name.includes(' ') ? undefined : byLastWord)
  );
}
