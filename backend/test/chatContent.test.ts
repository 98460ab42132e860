import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { acupoints } from '@fragrant-path/knowledge/library/acupoints';
import { articles } from '@fragrant-path/knowledge/library/articles';
import { conditions } from '@fragrant-path/knowledge/library/conditions';
import { constitutions } from '@fragrant-path/knowledge/library/constitutions';
import { actions, singleOils } from '@fragrant-path/knowledge/library/oils';
import { safetyTopics } from '@fragrant-path/knowledge/library/safetyTopics';
import { HEALTHY_ADULT } from '@fragrant-path/knowledge/people/resolveProfile';
import { getDirections } from '@fragrant-path/knowledge/recipes/directions';
import { AGE_LIMITS, PREGNANCY_MAX_PCT } from '@fragrant-path/knowledge/recipes/limits';
import { conceptSchema } from '@fragrant-path/knowledge/schemas/redFlag';
import { citeRefs } from '../src/domain/chat/citations';
import * as content from '../src/domain/chat/content';
import { PAPERS } from '../src/domain/chat/papers';
import {
  generalAnswerSchema,
  groupAdviceSchema,
  healthTopicSchema,
  paperSchema,
  paperTopicSchema,
} from '../src/domain/chat/schemas';

const GENERAL_ANSWERS = [
  ...content.REFUSALS,
  ...content.METHOD_ANSWERS,
  ...content.TOPIC_ANSWERS,
  ...content.SMALL_TALK,
];
const RECORD_VOCABULARIES = [
  ['action', content.ACTION_CONCEPTS, actions.findById],
  ['acupoint', content.ACUPOINT_CONCEPTS, (id) => acupoints.findById(id.toUpperCase())],
  ['article', content.ARTICLE_CONCEPTS, articles.findById],
  ['constitution', content.CONSTITUTION_CONCEPTS, constitutions.findById],
  ['goal', content.GOAL_CONCEPTS, conditions.findById],
];
const VOCABULARIES = [
  ['intent', content.INTENTS, conceptSchema],
  ['general answer', GENERAL_ANSWERS, generalAnswerSchema],
  ['health topic', content.HEALTH_TOPICS, healthTopicSchema],
  ['paper topic', content.PAPER_TOPICS, paperTopicSchema],
  ...RECORD_VOCABULARIES.map(([name, concepts]) => [name, concepts, conceptSchema]),
];

describe('bibliography', () => {
  test('has at least 220 valid papers', () => {
    expect(paperSchema.array().parse(PAPERS).length).toBeGreaterThanOrEqual(220);
  });

  test('includes every file of the papers directory', () => {
    const directory = path.join(__dirname, '../content/papers');
    const papers = readdirSync(directory).flatMap((name) =>
      JSON.parse(readFileSync(path.join(directory, name), 'utf8')),
    );
    expect(PAPERS).toHaveLength(papers.length);
  });

  test.each(['ref', 'title', 'finding'])('repeats no %s', (field) => {
    expect(new Set(PAPERS.map((paper) => paper[field])).size).toBe(PAPERS.length);
  });

  test.each([
    ['oilIds', singleOils],
    ['conditionIds', conditions],
    ['acupointIds', acupoints],
  ])('has only library ids in %s', (field, collection) => {
    expect(
      PAPERS.flatMap((paper) => paper[field]).filter((id) => !collection.findById(id)),
    ).toEqual([]);
  });

  test('uses exactly the topics that have a vocabulary', () => {
    expect(new Set(PAPERS.flatMap(({ topicIds }) => topicIds))).toEqual(
      new Set(content.PAPER_TOPICS.map(({ id }) => id)),
    );
  });

  test('ends every finding with a full stop', () => {
    expect(PAPERS.filter(({ finding }) => !finding.endsWith('.'))).toEqual([]);
  });
});

describe.each(VOCABULARIES)('%s vocabulary', (_name, concepts, schema) => {
  test('matches its schema', () => {
    expect(schema.array().safeParse(concepts).error).toBeUndefined();
  });

  test('refers only to intents', () => {
    const referencedIds = concepts.flatMap(({ phrases, except = [], overriddenBy }) => [
      ...([...phrases, ...except].join(' ').match(/(?<=@)[a-z-]+/g) ?? []),
      ...(overriddenBy ? [overriddenBy] : []),
    ]);
    expect(
      referencedIds.filter((id) => !content.INTENTS.some((intent) => intent.id === id)),
    ).toEqual([]);
  });
});

test.each(RECORD_VOCABULARIES)(
  'every %s concept has a library record',
  (_name, concepts, findById) => {
    expect(concepts.filter(({ id }) => !findById(id))).toEqual([]);
  },
);

test('every group of people has advice', () => {
  expect(groupAdviceSchema.safeParse(content.GROUP_ADVICE).error).toBeUndefined();
});

describe('general answers', () => {
  const getMethodAnswer = (id) => content.METHOD_ANSWERS.find((answer) => answer.id === id);
  const getCardDirections = (method) =>
    getDirections({ method, areas: ['legs'], steps: [] }, HEALTHY_ADULT, [
      singleOils.getById('lavender'),
    ]);

  test('cite library records', () => {
    const refs = GENERAL_ANSWERS.flatMap((answer) => answer.refs ?? []);
    expect(citeRefs(...refs)).toHaveLength(refs.length);
  });

  test('quote existing safety topics', () => {
    const topicIds = GENERAL_ANSWERS.flatMap(({ safetyTopicId }) => safetyTopicId ?? []);
    expect(topicIds.filter((id) => !safetyTopics.findById(id))).toEqual([]);
  });

  test.each([
    ['bath', 'bath'],
    ['foot-bath', 'foot-bath'],
    ['warm-compress', 'warm-compress'],
    ['inhaling', 'inhalation'],
  ])('give the recipe card’s amount for %s', (answerId, method) => {
    const [amount] = /\d (teaspoon|drop)/.exec(getCardDirections(method).steps[0]);
    expect(getMethodAnswer(answerId).paragraphs[0]).toContain(amount);
  });

  test.each(['steam', 'humidifier', 'diffusing', 'pillow', 'inhaling'])(
    'restrict %s as the recipe card restricts inhalation',
    (answerId) => {
      const { minAgeYears, avoid } = getMethodAnswer(answerId).restriction;
      expect(getCardDirections('inhalation').restrictions).toContainEqual({ minAgeYears, avoid });
    },
  );

  test('state the recipe limits for children and pregnancy', () => {
    const statedLimits = `${content.GROUP_ADVICE.child} ${content.GROUP_ADVICE.pregnancy}`
      .match(/[\d.]+(?=%)/g)
      .map(Number);
    expect(statedLimits).toEqual([AGE_LIMITS[1].maxPct, AGE_LIMITS[2].maxPct, PREGNANCY_MAX_PCT]);
  });
});
