import { groupBy } from '../arrays';
import { acupoints } from '../library/acupoints';
import { articles, terms } from '../library/articles';
import { conditions, isPediatric, patterns } from '../library/conditions';
import { actions, oils } from '../library/oils';
import { symptoms } from '../library/symptoms';
import type { Acupoint } from '../schemas/acupoint';
import type { Article, Term } from '../schemas/article';
import type { Condition } from '../schemas/condition';
import type { Oil } from '../schemas/oil';
import type { ContentReference } from '../taxonomy';

/** The searchable text of one library item, from the strongest field to the weakest. */
export interface SearchRecord extends ContentReference {
  name: string;
  pinyin?: string;
  /** In lower case. Lets a species that the library lacks find its relatives. */
  genus?: string;
  formalNames: string[];
  aliases: string[];
  layPhrases?: string[];
  details: string[];
  /** From 0 to 1. Orders records that match about equally well. */
  popularity: number;
}

const MAX_PATTERN_COUNT = 8;
const MAX_PROTOCOL_COUNT = 80;
const BASE_POPULARITY = { free: 0.5, paid: 0.2 };
const USAGE_WEIGHT = 0.5;

/** The free items are the everyday ones. `usage` is capped at 1. */
function getPopularity(isFree: boolean, usage: number): number {
  return (isFree ? BASE_POPULARITY.free : BASE_POPULARITY.paid) + USAGE_WEIGHT * Math.min(1, usage);
}

function createOilRecord(oil: Oil, usage: number): SearchRecord {
  return {
    type: 'oil',
    id: oil.id,
    name: oil.name,
    pinyin: oil.pinyin,
    genus: oil.kind === 'single' ? oil.latinName.toLowerCase().split(' ')[0] : undefined,
    formalNames: oil.kind === 'single' ? [oil.chineseName, oil.latinName] : [oil.chineseName],
    aliases: oil.aliases,
    details: [
      ...(oil.kind === 'single'
        ? oil.components.map(({ name }) => name)
        : ['blend', ...oil.blendOf]),
      ...oil.effects.map(({ actionId }) => actions.getById(actionId).name),
    ],
    popularity: getPopularity(oil.free && oil.kind === 'single', usage),
  };
}

function createConditionRecord(condition: Condition): SearchRecord {
  const isForEveryone = !isPediatric(condition) && condition.assumedCautions.length === 0;
  const usage = condition.patterns.length / MAX_PATTERN_COUNT;
  return {
    type: 'condition',
    id: condition.id,
    name: condition.name,
    pinyin: condition.pinyin,
    formalNames: [condition.chineseName, condition.medicalName, condition.id],
    aliases: condition.aliases,
    layPhrases: condition.complaintSymptoms.flatMap((id) => symptoms.getById(id).phrases),
    details: condition.patterns.flatMap(({ name, chineseName }) => [name, chineseName]),
    popularity: isForEveryone ? getPopularity(condition.free, usage) : 0,
  };
}

function createAcupointRecord(acupoint: Acupoint, usage: number): SearchRecord {
  return {
    type: 'acupoint',
    id: acupoint.id,
    name: acupoint.name,
    pinyin: acupoint.pinyin,
    formalNames: [acupoint.chineseName, acupoint.code],
    aliases: [acupoint.englishName, ...acupoint.aliases],
    details: [acupoint.channel, ...acupoint.uses],
    // English point names are made of everyday words ("Back Stream") that rarely mean the point.
    popularity: getPopularity(acupoint.free, usage) / 3,
  };
}

function createTermRecord({ id, name, pinyin, chineseName, aliases }: Term): SearchRecord {
  const formalNames = chineseName ? [chineseName] : [];
  return { type: 'term', id, name, pinyin, formalNames, aliases, details: [], popularity: 0 };
}

function createArticleRecord({ id, title, topic, summary }: Article): SearchRecord {
  return {
    type: 'article',
    id,
    name: title,
    formalNames: [],
    aliases: [id],
    details: [topic, summary],
    popularity: 0,
  };
}

export function listSearchRecords(): SearchRecord[] {
  const protocolItems = groupBy(
    patterns.getAll().flatMap(({ protocol }) => [...protocol.oilIds, ...protocol.acupointIds]),
    (id) => id,
  );
  const getUsage = (id: string): number =>
    (protocolItems.get(id)?.length ?? 0) / MAX_PROTOCOL_COUNT;
  return [
    ...conditions.getAll().map(createConditionRecord),
    ...oils.getAll().map((oil) => createOilRecord(oil, getUsage(oil.id))),
    ...acupoints.getAll().map((acupoint) => createAcupointRecord(acupoint, getUsage(acupoint.id))),
    ...terms.getAll().map(createTermRecord),
    ...articles.getAll().map(createArticleRecord),
  ];
}
