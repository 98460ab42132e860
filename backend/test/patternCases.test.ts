import { CHOICE_SEPARATOR, NONE_CHOICE, UNSURE_CHOICE } from '@fragrant-path/knowledge/api/limits';
import { symptoms } from '@fragrant-path/knowledge/library/symptoms';
import { memoize } from '@fragrant-path/knowledge/memoize';
import { getPresentIds } from '@fragrant-path/knowledge/symptoms/findings';
import { readSymptoms } from '@fragrant-path/knowledge/symptoms/readSymptoms';
import patternCases from './fixtures/patternCases.json';
import { playInterview } from './support/playInterview';

const { textbook, ambiguous, informal } = patternCases;

function playFromDescription({ full }) {
  return playInterview(full, () => UNSURE_CHOICE);
}

function playFromChips({ opening, findings }) {
  const presentIds = getPresentIds(readSymptoms(`${opening}. ${findings.join(', ')}`));
  const labels = [...presentIds].map((id) => symptoms.getById(id).label);
  return playInterview(
    opening,
    (chips) => chips.filter((chip) => labels.includes(chip)).join(CHOICE_SEPARATOR) || NONE_CHOICE,
  );
}

function getAccuracy(outcomes) {
  return outcomes.filter(({ isCorrect }) => isCorrect).length / outcomes.length;
}

describe.each([
  ['a full description', 0.93, playFromDescription],
  ['an opening and chips', 0.88, playFromChips],
])('model-labelled cases, from %s', (_, minAccuracy, playCase) => {
  const getOutcomes = memoize(() =>
    [...textbook, ...ambiguous, ...informal].map((patternCase) => {
      const { patternId, confidence } = playCase(patternCase).result;
      return { confidence, isCorrect: patternId === patternCase.patternId };
    }),
  );

  test(`accuracy is at least ${minAccuracy}`, () => {
    expect(getAccuracy(getOutcomes())).toBeGreaterThanOrEqual(minAccuracy);
  });

  test('high confidence is correct at least 9 times in 10', () => {
    expect(
      getAccuracy(getOutcomes().filter(({ confidence }) => confidence === 'high')),
    ).toBeGreaterThanOrEqual(0.9);
  });
});
