import { acupoints } from '../src/library/acupoints';
import { articles, terms } from '../src/library/articles';
import { conditions } from '../src/library/conditions';
import { oils } from '../src/library/oils';
import { parseContentReference } from '../src/library/references';
import { AGE_LIMITS } from '../src/recipes/limits';
import { ARTICLE_TOPICS } from '../src/taxonomy';
import { findDuplicates } from './contentFiles';

const COLLECTIONS = {
  oil: oils,
  condition: conditions,
  acupoint: acupoints,
  article: articles,
  term: terms,
};
const TECHNIQUE_TOPICS = ['tuina', 'acupressure', 'guasha'];
const SAFETY_ARTICLE_IDS = ['acupressure-in-pregnancy', 'gua-sha-safety'];
const TRUNK_PLATE_IDS = ['abdomen', 'lower-back'];

const getLinkTargets = (markdown) =>
  [...markdown.matchAll(/\]\(([^)]*)\)/g)].map((match) => match[1]);
const findArticleIds = (predicate) =>
  articles
    .getAll()
    .filter(predicate)
    .map(({ id }) => id);
const isTechniqueArticle = ({ id, topic }) =>
  TECHNIQUE_TOPICS.includes(topic) && !SAFETY_ARTICLE_IDS.includes(id);
const getForbiddenAcupoints = () =>
  acupoints.getAll().filter(({ avoid }) => avoid.includes('pregnancy'));

function isResolvable(target) {
  const reference = parseContentReference(target);
  return Boolean(reference && COLLECTIONS[reference.type].findById(reference.id));
}

describe('articles', () => {
  test('every link resolves', () => {
    const brokenLinks = articles.getAll().flatMap(({ id, body }) =>
      getLinkTargets(body)
        .filter((target) => !isResolvable(target))
        .map((target) => `${id}: ${target}`),
    );
    expect(brokenLinks).toEqual([]);
  });

  test.each(ARTICLE_TOPICS)('%s has at least six articles', (topic) => {
    expect(findArticleIds((article) => article.topic === topic).length).toBeGreaterThanOrEqual(6);
  });

  test.each(ARTICLE_TOPICS)('the first article of %s is free', (topic) => {
    expect(articles.getAll().find((article) => article.topic === topic)?.free).toBe(true);
  });

  test.each([...SAFETY_ARTICLE_IDS, 'mixing-a-blend', 'tuina-for-children'])(
    'the safety advice in %s is free',
    (id) => {
      expect(articles.getById(id).free).toBe(true);
    },
  );

  test('order values are unique', () => {
    expect(findDuplicates(articles.getAll().map(({ order }) => order))).toEqual([]);
  });

  test('no body has a top-level heading, nested list, table, image or HTML', () => {
    expect(findArticleIds(({ body }) => /^# |^ +\S|\||!\[|</m.test(body))).toEqual([]);
  });

  test('every technique article has a figure', () => {
    expect(findArticleIds((article) => isTechniqueArticle(article) && !article.figureId)).toEqual(
      [],
    );
  });

  test('every article on a technique topic has a contraindications section', () => {
    expect(
      findArticleIds(
        ({ topic, body }) =>
          TECHNIQUE_TOPICS.includes(topic) && !body.includes('## Who should not do this'),
      ),
    ).toEqual([]);
  });

  test('an article that links an acupoint forbidden in pregnancy says that it is forbidden', () => {
    const forbiddenTargets = getForbiddenAcupoints().map(({ id }) => `acupoint:${id}`);
    expect(
      findArticleIds(
        ({ body }) =>
          getLinkTargets(body).some((target) => forbiddenTargets.includes(target)) &&
          !/forbidden.*pregnan|pregnan.*forbidden/.test(body),
      ),
    ).toEqual([]);
  });

  test('the pregnancy article links every forbidden acupoint outside the abdomen and lower back', () => {
    const targets = getLinkTargets(articles.getById('acupressure-in-pregnancy').body);
    const missingIds = getForbiddenAcupoints()
      .filter(
        ({ id, imageRef }) =>
          !TRUNK_PLATE_IDS.includes(imageRef) && !targets.includes(`acupoint:${id}`),
      )
      .map(({ id }) => id);
    expect(missingIds).toEqual([]);
  });

  test.each(AGE_LIMITS.filter(({ maxPct }) => maxPct > 0))(
    'the mixing article states the dilution limit for $label',
    ({ label, maxPct }) => {
      const lines = articles.getById('mixing-a-blend').body.split('\n');
      expect(lines.find((line) => line.includes(label))).toContain(` ${maxPct}%`);
    },
  );
});

describe('glossary', () => {
  test('each name and alias belongs to one term', () => {
    const names = terms.getAll().flatMap(({ name, aliases }) => [name, ...aliases]);
    expect(findDuplicates(names.map((name) => name.toLowerCase()))).toEqual([]);
  });

  test('every definition has two to four sentences', () => {
    const invalidTerms = terms.getAll().filter(({ definition }) => {
      const sentenceCount = definition.split(/\. (?=[A-Z])/).length;
      return sentenceCount < 2 || sentenceCount > 4;
    });
    expect(invalidTerms).toEqual([]);
  });
});
