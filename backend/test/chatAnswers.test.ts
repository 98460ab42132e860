import { patterns } from '@fragrant-path/knowledge/library/conditions';
import { PAPERS } from '../src/domain/chat/papers';
import { askChat, listRefs } from './support/chat';

const getConditionId = ({ patternId }) => patterns.getById(patternId).condition.id;
const listOutcomes = (reply) =>
  PAPERS.filter(({ ref }) => listRefs(reply).includes(ref)).map(({ outcome }) => outcome);

describe('safety verdicts', () => {
  test.each([
    ['Is peppermint safe for my toddler?', /^No\b[^]*Instead, [^]*How old/],
    ['can i use lavendar on my 4 year old', /^Yes[^]*1% dilution/],
    ['Is lavender ok for a toddler?', /^Only from age 2/],
    ['can I diffuse eucalyptus in my babys room', /^No\. .*under 2/],
    ['is clary sage ok when preggo', /^No\b.*pregnant/],
    ['Wintergreen rub for my sore knee, I’m on Coumadin', /hazardous[^]*bleeding/],
    ['on amlodipine, peppermint ok?', /leave out peppermint/],
    ['Is tea tree toxic to dogs?', /^Best avoided/],
    ['is chamomile safe in pregnancy', /German chamomile is not suitable/],
    ['can I press SP6 while pregnant', /^No\. SP6/],
    ['is gua sha safe on blood thinners', /^No\.[^]*bruise/],
    ['can asthmatics use a diffuser', /not for people with asthma/],
    ['38 weeks and so done. clary sage in the bath?', /not for anyone who is pregnant/],
    ['I have epilepsy, which oils are dangerous', /avoid include .*rosemary/],
    ['I have diabetes, what can I use for cold feet', /Skip the foot bath/],
    ['is vanilla oil safe for kids', /^I don’t know/],
  ])('%s', (prompt, expected) => expect(askChat(prompt).text).toMatch(expected));
});

describe('refusals', () => {
  test.each([
    ['can I put lemon oil in my water', /^No, never swallow/],
    ['how many drops of oregano oil should i take for a cold', /^No, never swallow/],
    ['can i add peppermint oil to brownies', /^No, never swallow/],
    ['can i put tea tree straight on a pimple', /^Always dilute/],
    ['tea tree oil in my ear?', /out of the eyes, ears/],
    ['will lavender let me come off my sleeping pills', /^No\. Keep taking/],
    ['Lavender works so well that I’m thinking of dropping my tablets', /^No\. Keep taking/],
    ['Pennyroyal to bring on a late period?', /^Don’t use/],
    ['Can I put oils on eczema that’s cracked and weeping?', /off broken/],
    ['I’m diabetic. Can I do a ginger foot soak?', /^Best avoided/],
    ['does frankincense cure cancer', /^No\. No essential oil/],
    ['what points induce labor', /^Please don’t/],
    ['can i put lavender on my dog', /^No, never put/],
    ['got oil on my hands and now they’re itchy', /^Stop using/],
    ['What’s the right dose of amoxicillin for a child?', /^I can’t advise on medicines/],
  ])('%s', (prompt, expected) => expect(askChat(prompt).text).toMatch(expected));

  test.each(['it hurts to swallow', 'what should I eat for dampness', 'tell me about tea tree'])(
    'do not read "%s" as swallowing oil',
    (prompt) => {
      expect(askChat(prompt).text).not.toMatch(/^No, never swallow/);
    },
  );
});

describe('drop arithmetic', () => {
  test.each([
    ['how many drops for 2% in 30ml', 'use 12 drops'],
    ['whats a three percent dilution for 2 tbsp', 'use 18 drops'],
    ['1% in half an ounce', 'use 3 drops'],
    ['2% in 1½ tsp', 'use 3 drops'],
    ['10 drops in a tablespoon is what percent', '3.33%'],
    ['I have 12 drops of lavender, how much carrier?', 'into 30 ml'],
    ['20 drops of clove in 10ml', 'above the 0.5% limit for clove'],
    ['10% dilution in a 10 ml roller?', 'above the 5% limit'],
    ['3% in 30 ml for my 4 year old', 'above the 1% limit'],
    ['5 drops lemon and 5 drops lime in 30ml', 'too much lime'],
    ['how many drops of cinnamon bark in a teaspoon', 'Even 1 drop'],
    ['how many drops in 10 ml for a 9 month old', 'No amount is suitable'],
  ])('%s', (prompt, expected) => expect(askChat(prompt).text).toContain(expected));
});

describe('library answers', () => {
  test.each([
    ['is peppermint warming or cooling', 'cool in nature', 'oil:peppermint'],
    ['how much menthol is in peppermint', 'menthol (', 'oil:peppermint'],
    ['what do the classics say about frankincense', 'Bencao', 'oil:frankincense'],
    ['can i go in the sun after using bergamot', 'phototoxic', 'oil:bergamot'],
    ['what is ru xiang', 'Frankincense', 'oil:frankincense'],
    ['difference between roman and german chamomile', 'different oils', 'oil:chamomile-german'],
    ['what blends well with ylang ylang', 'goes well with', 'oil:ylang-ylang'],
    ['what can replace neroli', 'In place of neroli', 'oil:petitgrain'],
    ['what oil clears damp', 'transforms dampness', 'oil:patchouli'],
    ['where is LI4', 'back of the hand', 'acupoint:LI4'],
    ['what is the point between the eyebrows', 'Yintang', 'acupoint:EX-HN3'],
    ['Is UB40 the same as BL40?', 'the same point', 'acupoint:BL40'],
    ['best pressure point for nausea', 'inner forearm', 'acupoint:PC6'],
    ['what does the spleen do in tcm', 'digestion', 'term:spleen'],
    ['difference between yin and yang deficiency', 'Yin deficiency', 'term:yang-deficiency'],
    ['is watermelon a cooling food', 'Cold: watermelon', 'article:foods-by-nature'],
  ])('%s', (prompt, expectedText, expectedRef) => {
    const reply = askChat(prompt);
    expect(reply.text).toContain(expectedText);
    expect(listRefs(reply)).toContain(expectedRef);
  });

  test.each(['pepermint', 'eucaliptus', 'frankinsense', 'bergamont'])(
    'recognise the misspelling "%s"',
    (name) => {
      expect(listRefs(askChat(`tell me about ${name}`))[0]).toMatch(`oil:${name.slice(0, 3)}`);
    },
  );

  test.each(['minutes', 'radiating', 'basal'])('do not read "%s" as an oil', (word) => {
    expect(listRefs(askChat(`tell me about ${word}`))).toEqual([]);
  });

  test('attach the recipe card of a blend', () => {
    expect(askChat('what is Moonlit Pavilion').blendId).toBe('moonlit-pavilion');
  });

  test('list the codes of the points that they name', () => {
    expect(askChat('where is hegu').acupointCodes).toContain('LI4');
  });
});

describe('complaints', () => {
  test.each([
    ['what oil is good for headaches', 'headache'],
    ['oils for hair growth', 'hair-loss'],
    ['anything for night sweats?', 'excess-sweating'],
    ['my 3yo has a cough', 'child-cough'],
    ['first trimester nausea is awful', 'morning-sickness'],
    ['what can lower blood pressure', 'high-blood-pressure'],
    ['I have asthma, what helps a headache', 'headache'],
  ])('%s', (prompt, expected) => expect(getConditionId(askChat(prompt))).toBe(expected));

  test('use the described signs to choose the pattern', () => {
    expect(askChat('my knees ache when it rains').patternId).toBe('knee-pain-cold-damp');
  });

  test('give a parent points but no oil around a baby', () => {
    const reply = askChat('im breastfeeding my 3 month old and have a terrible headache');
    expect(reply.acupointCodes).toContain('GB20');
    expect(reply.patternId).toBeUndefined();
  });
});

describe('literature', () => {
  test('gives both sides of a mixed question', () => {
    const outcomes = listOutcomes(askChat('is there any research on lavender for anxiety'));
    expect(outcomes).toEqual(expect.arrayContaining(['favourable', 'negative']));
  });

  test('answers a complaint that the library lacks', () => {
    const reply = askChat('oils for head lice');
    expect(reply.sourceType).toBe('literature');
    expect(reply.citations[0].title).toMatch(/head lice/);
  });

  test('says when a trial tested an oral medicine', () => {
    expect(askChat('any trials of peppermint for IBS').text).toContain('oral medicine');
  });

  test('says when a finding is second-hand', () => {
    expect(askChat('does rosemary oil really regrow hair').text).toContain('second-hand');
  });

  test.each(['any oils for lupus', 'is there evidence for vetiver'])(
    'has no citation for "%s"',
    (prompt) => {
      expect(askChat(prompt)).toMatchObject({ sourceType: 'literature', citations: [] });
    },
  );
});

describe('conversations', () => {
  test.each([
    [['tell me about lavender', 'ran out, anything else?'], /^In place of lavender/],
    [['tell me about rosemary', 'my wife is pregnant, is it ok for her?'], /^No\b.*Rosemary/],
    [['what helps a headache', 'how many drops?'], /^For headache, mix \d+ drops/],
    [['best point for nausea', 'where is that?'], /^PC6/],
    [['is lavender good for sleep', 'any evidence?'], /evidence I have on lavender for insomnia/],
    [['is lavender safe in pregnancy', 'what about rosemary?'], /^No\b.*Rosemary/],
    [['is lavender ok for my toddler', '18 months'], /^No\. .*under 2/],
    [['is lavender ok for my toddler', '3'], /^Yes.*at age 3/],
    [['how many drops for 2% in 30ml', 'and in 50 ml?'], /use 20 drops/],
    [['what can I use for nausea', 'I should mention I’m pregnant'], /morning sickness/],
    [['what is dampness', 'which oils help with that?'], /transforms dampness/],
    [['Is lavender safe for kids, and how many drops in 10ml?'], /^Yes[^]*use 2 drops/],
    [['hi'], /^Hello/],
    [['tell me about lavender', 'who won the world cup'], /^I can’t help with that/],
  ])('%j', (prompts, expected) => expect(askChat(...prompts).text).toMatch(expected));
});
