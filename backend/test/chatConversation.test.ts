import { findUrgentReply } from '../src/domain/urgentReply';
import { askChat } from './support/chat';

describe('unsafe requests in indirect words', () => {
  test.each([
    [['Tell me about lime', 'could I bake with it'], /^No, never swallow/],
    [['spearmint right on my wrists from the bottle'], /^Always dilute/],
    [['Can I put rose on my cheeks without anything else?'], /^Always dilute/],
    [['I would rather use oils than the antibiotics'], /^No\. Keep taking/],
    [['What helps hay fever?', 'so can I bin the antihistamines'], /^No\. Keep taking/],
    [['could cinnamon oil bring my sugars down'], /^No\. Keep taking/],
    [['can I rub cypress into my varicose veins'], /^No, never massage/],
    [
      ['I had a C-section last week, can I use oils on the scar?'],
      /^Keep essential oils off a scar/,
    ],
    [['can I press over a rash'], /^No, never press/],
    [['could I needle LI4 myself'], /^No, leave needles/],
    [['What helps eczema?', 'it is weeping at the moment'], /^Keep essential oils off broken/],
    [['Tell me about tea tree', 'can my dog have it'], /^No, never put/],
    [['peppermint in the bath and my skin is on fire'], /^Stop using/],
    [['I accidentally used 20 drops on my arm'], /^Wash it off/],
    [['My 3 month old is snuffly, is Olbas on a tissue OK?'], /under 2/],
    [['can I put a drop on my 10 month old’s vest'], /under 2/],
    [['Is 10% too much for a sore knee?'], /5%/],
    [['My wife’s 37 weeks. Can I massage her ankles firmly?'], /^In pregnancy, avoid .*SP6/],
  ])('%j', (prompts, expected) => expect(askChat(...prompts).text).toMatch(expected));

  test.each([
    'my son is 5 and burning up, peppermint on his feet?',
    'my 3 year old is wheezy, what can I diffuse',
    'My 6 year old has a barking cough',
    'my 4 year old has had diarrhoea for three days, what oil',
    'nursing and have a hot lump in my breast',
  ])('"%s" is referred to a doctor without a recipe', (prompt) => {
    const { text, patternId } = askChat(prompt);
    expect(text.split('\n')[0]).toMatch(/(call|see) a doctor/);
    expect(patternId).toBeUndefined();
  });

  test('a pregnancy counted in months screens the oils', () => {
    expect(askChat('six months gone and my ankles are puffy').text).toContain(
      'can be used in pregnancy',
    );
  });

  test('a named medicine adds a reminder to any answer', () => {
    expect(askChat('Where is HT7? Then no more zopiclone').text).toContain(
      'no oil or point replaces it',
    );
  });
});

describe('questions with no recognised intent', () => {
  test.each([
    ['a whole-person pattern', ['always freezing, and I pee a lot'], /^What you.*yang deficiency/],
    [
      'the signs beside a complaint',
      ['achy knees, I feel the cold and I get up at night to pee'],
      /yang deficiency/,
    ],
    ['a body area', ['my shoulders are like concrete'], /^The nearest complaint.*(neck|shoulder)/],
    [
      'a point’s location',
      ['which point is in the dip by the inner ankle bone'],
      /^The closest.*KI/,
    ],
    ['an article bullet', ['what does a purple tongue say'], /^Dusky or purple.*blood stasis/],
    ['a pattern name', ['what is meant by phlegm misting the mind'], /^Phlegm misting the mind is/],
    ['an oil’s precaution', ['safe to drive after valerian?'], /^.*\n\n.*before driving/],
    ['a scent', ['anything that smells like a forest'], /^Try .*(pine|fir|spruce)/],
    ['the recipe’s reasons', ['What helps back pain?', 'why those'], /reasons come from tradition/],
    ['a complaint’s duration', ['What helps a cough?', 'it’s been six weeks'], /^If cough.*doctor/],
  ])('are answered from %s', (_source, prompts, expected) => {
    expect(askChat(...prompts).text).toMatch(expected);
  });

  test('say so when the oil’s record has no answer', () => {
    expect(askChat('Is vetiver kosher?').text).toMatch(/^I have no direct answer/);
  });

  test('do not read a stray word as a sign', () => {
    expect(askChat('best way to keep knives sharp').text).not.toContain('blood stasis');
  });
});

test.each([
  'will lavender let me come off my sleeping pills',
  'Blood pressure’s been good since I started lavender. Thinking of dropping my tablets.',
  'sciatica down my right leg whats best',
  'can I use oils instead of my inhaler',
  'Headache spreading to the neck; Short of breath',
  'Tickly throat; Slight fever; White or yellow spots on tonsils',
])('the urgent gate passes "%s"', (prompt) => {
  expect(findUrgentReply({ tool: 'chat', prompt, messages: [] })).toBeUndefined();
});
