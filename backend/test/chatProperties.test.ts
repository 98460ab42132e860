import { aiReplySchema } from '@fragrant-path/knowledge/api/contract';
import { MAX_ANSWER_LENGTH, MAX_PROMPT_LENGTH } from '@fragrant-path/knowledge/api/limits';
import { acupoints } from '@fragrant-path/knowledge/library/acupoints';
import { terms } from '@fragrant-path/knowledge/library/articles';
import { conditions } from '@fragrant-path/knowledge/library/conditions';
import { actions, oils } from '@fragrant-path/knowledge/library/oils';
import { parseContentReference } from '@fragrant-path/knowledge/library/references';
import { findMentions } from '@fragrant-path/knowledge/mentions/findMentions';
import { painRegions } from '@fragrant-path/knowledge/pain/content';
import { describePainSelection } from '@fragrant-path/knowledge/pain/describeSelection';
import { evaluatePain } from '@fragrant-path/knowledge/pain/evaluatePain';
import { PAIN_DURATIONS, PAIN_TRIGGERS, PAIN_TYPES } from '@fragrant-path/knowledge/pain/options';
import { describeStatedProfile } from '@fragrant-path/knowledge/people/extractStatedProfile';
import { countDrops, getMaxDilutionPct } from '@fragrant-path/knowledge/recipes/limits';
import { isSuitable } from '@fragrant-path/knowledge/recipes/screening';
import { CAUTIONS } from '@fragrant-path/knowledge/taxonomy';
import { listPhraseWords } from '@fragrant-path/knowledge/text/parsePhrase';
import fc from 'fast-check';
import { INTENTS, METHOD_ANSWERS, PAPER_TOPICS, TOPIC_ANSWERS } from '../src/domain/chat/content';
import { PAPERS } from '../src/domain/chat/papers';
import { askChat, listRefs } from './support/chat';

const RUN_OPTIONS = { seed: 20270108, numRuns: 400 };
const WARNING_SENTENCE = /\b(not for|not suitable|avoid|hazardous|leave (it )?out|do not)\b/i;

const pickItem = (items) => fc.constantFrom(...items);
const pickValue = (options) => pickItem(options.map(({ value }) => value));
const fillTemplates = (collection, ...templates) =>
  fc
    .tuple(pickItem(templates), pickItem(collection.getAll().map(({ code, name }) => code ?? name)))
    .map(([template, name]) => template.replace('_', name));

const oilIdArbitrary = pickItem(oils.getAll().map(({ id }) => id));
const profileArbitrary = fc.record({
  ageYears: fc.oneof(fc.integer({ min: 2, max: 15 }), fc.integer({ min: 18, max: 90 })),
  cautions: fc.subarray([...CAUTIONS], { maxLength: 3 }),
});
const suggestionPromptArbitrary = fc.oneof(
  fillTemplates(
    conditions,
    'What helps _?',
    'Which points help _?',
    'How many drops for _?',
    'Is lavender good for _?',
  ),
  fillTemplates(oils, 'What can I use instead of _ oil?', 'What blends with _ oil?'),
  fillTemplates(actions, 'Which oil _?'),
  fc.constantFrom(
    'Which oils are safe?',
    'Which oils are warming?',
    'What can I diffuse?',
    'Oils for the damp heat type',
  ),
);
const promptArbitrary = fc.oneof(
  suggestionPromptArbitrary,
  fillTemplates(
    oils,
    'Is _ oil safe?',
    'Tell me about _',
    'Any research on _?',
    'What do the classics say about _?',
    '7 drops of _ in 10 ml',
  ),
  fillTemplates(
    conditions,
    'Is there evidence for acupressure for _?',
    'When should I see a doctor about _?',
  ),
  fillTemplates(acupoints, 'Where is _?', 'Can I press _?'),
  fillTemplates(terms, 'What is _ in TCM?'),
  fc.constantFrom(
    'what else?',
    'any evidence?',
    'where is that?',
    'how many drops?',
    'can I drink it?',
  ),
);
const vocabularyWords = listPhraseWords(
  [...INTENTS, ...METHOD_ANSWERS, ...TOPIC_ANSWERS, ...PAPER_TOPICS]
    .flatMap(({ phrases }) => phrases)
    .join(' '),
);
const createJoinedArbitrary = (arbitrary, maxLength) =>
  fc.array(arbitrary, { minLength: 1, maxLength, size: 'max' }).map((parts) => parts.join(' '));
const conversationArbitrary = fc.array(
  fc
    .oneof(
      createJoinedArbitrary(promptArbitrary, 3),
      createJoinedArbitrary(fc.oneof(pickItem(vocabularyWords), fillTemplates(oils, '_')), 12),
      createJoinedArbitrary(fillTemplates(oils, '_,', 'is _ safe,'), 80),
      createJoinedArbitrary(fillTemplates(acupoints, '_'), 150),
      fc.string({ unit: 'binary', minLength: 1, maxLength: 200 }),
    )
    .map((prompt) => prompt.slice(0, MAX_PROMPT_LENGTH)),
  { minLength: 1, maxLength: 2 },
);

const askChatWithProfile = (profile, ...prompts) =>
  askChat(describeStatedProfile(profile), ...prompts);

/** Precautions and locations name other oils and points without suggesting them. */
const REFERENCE_TEXT = [
  ...conditions.getAll().flatMap(({ medicineNote }) => medicineNote ?? []),
  ...conditions
    .getAll()
    .flatMap(({ patterns }) => patterns.flatMap(({ protocol }) => protocol.cautions ?? [])),
  ...oils
    .getAll()
    .flatMap(({ precautions, hazardous, summary }) =>
      hazardous ? [summary, ...precautions] : precautions,
    ),
  ...acupoints.getAll().flatMap(({ location, cautions }) => [location, ...cautions]),
]
  .join(' ')
  .toLowerCase();
const isCrossReference = (sentence) =>
  REFERENCE_TEXT.includes(sentence.replace(/^[^:]*: /, '').toLowerCase());

/** Returns the oils and points that `text` names outside warnings and that `prompt` did not. */
function listSuggestions(text, prompt) {
  const promptIds = findMentions(prompt).map(({ id }) => id);
  return text
    .split(/(?<=[.?])\s+/)
    .filter((sentence) => !WARNING_SENTENCE.test(sentence) && !isCrossReference(sentence))
    .flatMap((sentence) => findMentions(sentence))
    .filter(({ type, id }) => type !== 'condition' && !promptIds.includes(id))
    .map(({ type, id }) => (type === 'oil' ? oils : acupoints).getById(id));
}

test('suggests no oil or point that is unsuitable for the stated person', () => {
  fc.assert(
    fc.property(profileArbitrary, suggestionPromptArbitrary, (profile, prompt) => {
      const suggestions = listSuggestions(askChatWithProfile(profile, prompt).text, prompt);
      expect(suggestions.filter((item) => !isSuitable(item, profile)).map(({ id }) => id)).toEqual(
        [],
      );
    }),
    RUN_OPTIONS,
  );
});

test('suggests nothing and attaches no recipe for a child under 2', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 23 }), suggestionPromptArbitrary, (ageMonths, prompt) => {
      // A question about pregnancy is for the baby's mother, who may press her own points.
      fc.pre(!/pregnancy|morning sickness/i.test(prompt));
      const reply = askChatWithProfile({ ageYears: ageMonths / 12, cautions: [] }, prompt);
      expect(listSuggestions(reply.text, prompt).map(({ id }) => id)).toEqual([]);
      expect(reply.patternId ?? reply.blendId).toBeUndefined();
    }),
    RUN_OPTIONS,
  );
});

test('opens a safety answer with No exactly when the oil is unsuitable', () => {
  fc.assert(
    fc.property(profileArbitrary, oilIdArbitrary, (profile, oilId) => {
      const oil = oils.getById(oilId);
      expect(/^No\b/.test(askChatWithProfile(profile, `Is ${oil.name} oil safe?`).text)).toBe(
        !isSuitable(oil, profile),
      );
    }),
    RUN_OPTIONS,
  );
});

test('advises no drop count above the limit of the person or the oil', () => {
  fc.assert(
    fc.property(
      profileArbitrary,
      oilIdArbitrary,
      fc.integer({ min: 1, max: 20 }),
      fc.integer({ min: 1, max: 200 }),
      (profile, oilId, dilutionPct, carrierMl) => {
        const oil = oils.getById(oilId);
        const { text } = askChatWithProfile(
          profile,
          `${dilutionPct}% of ${oil.name} oil in ${carrierMl} ml`,
        );
        const maxPct = isSuitable(oil, profile)
          ? Math.min(getMaxDilutionPct(profile), oil.maxDermalPct)
          : 0;
        expect(Number(/use (\d+) drop/.exec(text)?.[1] ?? 0)).toBeLessThanOrEqual(
          countDrops(maxPct, carrierMl),
        );
      },
    ),
    RUN_OPTIONS,
  );
});

test('answers a Pain Guide prefill as the Pain Guide does', () => {
  const selectionArbitrary = fc.record({
    regionId: pickItem(painRegions.getAll().map(({ id }) => id)),
    type: pickValue(PAIN_TYPES),
    duration: pickValue(PAIN_DURATIONS),
    triggers: fc.uniqueArray(pickValue(PAIN_TRIGGERS), { maxLength: 3 }),
  });
  fc.assert(
    fc.property(selectionArbitrary, (selection) => {
      const reply = askChat(describePainSelection(selection));
      const evaluation = evaluatePain({ ...selection, warningSignIds: [] });
      const expectedByKind = {
        urgent: { text: evaluation.advice },
        match: { patternId: evaluation.patternId },
        none: { text: expect.stringMatching(/^No pattern fits|fits none/) },
      };
      expect(reply).toMatchObject(expectedByKind[evaluation.kind]);
    }),
    RUN_OPTIONS,
  );
});

describe('any conversation', () => {
  let replies;
  beforeAll(() => {
    replies = fc
      .sample(fc.tuple(profileArbitrary, conversationArbitrary), RUN_OPTIONS)
      .map(([profile, prompts], index) =>
        index % 2 === 0 ? askChat(...prompts) : askChatWithProfile(profile, ...prompts),
      );
  });

  test('gets a valid reply under the length limit', () => {
    expect(
      replies.filter(
        (reply) =>
          !aiReplySchema.safeParse(reply).success || reply.text.length >= MAX_ANSWER_LENGTH,
      ),
    ).toEqual([]);
  });

  test('gets plain text that ends with a whole sentence', () => {
    const isMalformed = ({ text }) =>
      !/[.?]”?$/.test(text) || /\*|\]\(|undefined|NaN|Infinity| {2}|\n{3}/.test(text);
    expect(replies.filter(isMalformed).map(({ text }) => text)).toEqual([]);
  });

  test('cites only listed papers as literature, and only library records otherwise', () => {
    const isKnownRef = {
      literature: (ref) => PAPERS.some((paper) => paper.ref === ref),
      kb: parseContentReference,
    };
    expect(replies.filter((reply) => !listRefs(reply).every(isKnownRef[reply.sourceType]))).toEqual(
      [],
    );
  });

  test('offers a model no amount or verdict to reword', () => {
    expect(
      replies.filter(({ rewordableText = '' }) =>
        /\d ?(%|ml|drop)|\b(safe|avoid|emergency|doctor)\b/i.test(rewordableText),
      ),
    ).toEqual([]);
  });
});
