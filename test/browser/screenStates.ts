import { library } from '@fragrant-path/knowledge';
import { sortDescending } from '@fragrant-path/knowledge/arrays';
import { completePainGuide, expect, getText, sendMessage, tapControl } from './fixtures';
import { findSampleId } from '../fixtures/sampleRecords';

const findLongest = (items, getText) => sortDescending(items, (item) => getText(item).length)[0];
const longestOil = findLongest(
  library.oils.filter(({ kind }) => kind === 'single'),
  ({ name, latinName }) => name + latinName,
);
const longestBlend = findLongest(
  library.oils.filter(({ kind }) => kind === 'blend'),
  JSON.stringify,
);
const longestCondition = findLongest(library.conditions, JSON.stringify);
const longestAcupoint = findLongest(library.acupoints, ({ code, name }) => code + name);
const longestArticle = findLongest(
  library.articles.filter(({ figureId }) => figureId),
  ({ body }) => body,
);

const tapButton = (name) => (page) => tapControl(page, name);

async function showAnswer(page) {
  await sendMessage(
    page,
    'Which oils help a stress headache? https://example.com/a-very-long-unbroken-link-pasted-by-a-user',
  );
  await expect(page.getByRole('button', { name: 'Copy answer' })).toBeVisible();
}

async function showQuestion(page) {
  await sendMessage(page, 'headache, cold hands');
  await expect(getText(page, 'Not sure')).toBeVisible();
}

async function showDiscardDialog(page) {
  await page.getByRole('textbox', { name: 'Name or nickname' }).fill('Sam');
  await tapControl(page, 'Back');
}

/** Every screen, sheet and dialog, with the longest content. `prepare` runs after `path` has opened. */
export const SCREEN_STATES = [
  { name: 'First launch', path: '/', options: { hasAcceptedDisclaimer: false } },
  { name: 'Home', path: '/' },
  { name: 'Search', path: '/search' },
  {
    name: 'Search with a red flag',
    path: '/search',
    prepare: (page) => page.getByRole('searchbox').fill('chest pain'),
  },
  { name: 'Favourites', path: '/favourites' },
  { name: 'History', path: '/history' },
  { name: 'Empty History', path: '/history', options: { records: {} } },
  { name: 'Settings', path: '/settings' },
  { name: 'Delete dialog', path: '/settings', prepare: tapButton('Delete all my data') },
  { name: 'Oils', path: '/oils' },
  { name: 'Filter sheet', path: '/oils', prepare: tapButton('Meridian') },
  { name: 'Oil', path: `/oils/${longestOil.id}` },
  { name: 'Hazardous oil', path: '/oils/wintergreen' },
  { name: 'Blend', path: `/oils/${longestBlend.id}` },
  { name: 'Molecule sheet', path: '/oils/ginger', prepare: tapButton('beta-sesquiphellandrene') },
  {
    name: 'Remove favourite dialog',
    path: '/oils/lavender',
    prepare: tapButton('Remove from favourites'),
  },
  { name: 'Body systems', path: '/conditions' },
  { name: 'Body system', path: '/systems/urinary' },
  {
    name: 'Condition',
    path: `/conditions/${longestCondition.id}?patternId=${longestCondition.patterns[0].id}`,
  },
  { name: 'Acupoints', path: '/acupoints' },
  { name: 'Body', path: '/body' },
  { name: 'Body region', path: '/body/hand' },
  { name: 'Acupoint', path: `/acupoints/${longestAcupoint.id}` },
  { name: 'Enlarged acupoint', path: '/acupoints/22.05/picture' },
  { name: 'Wellness', path: '/wellness' },
  { name: 'Article', path: `/wellness/${longestArticle.id}` },
  { name: 'Glossary', path: '/glossary' },
  { name: 'Term sheet', path: '/glossary', prepare: tapButton('Acupressure') },
  { name: 'Safety', path: '/safety' },
  { name: 'Oil cautions', path: '/safety/oils' },
  { name: 'Household', path: '/household' },
  { name: 'Person with errors', path: '/person', prepare: tapButton('Save') },
  { name: 'Discard dialog', path: '/person', prepare: showDiscardDialog },
  { name: 'My oils', path: '/my-oils' },
  { name: 'Assessment', path: '/assessment' },
  { name: 'Assessment result', path: `/assessment/${findSampleId('assessment')}` },
  { name: 'Body type', path: '/body-types/tebing' },
  { name: 'Pain Guide', path: '/pain-guide' },
  {
    name: 'Pain Guide with chest pain',
    path: '/pain-guide',
    prepare: (page) => tapControl(page, 'Chest', 'radio'),
  },
  {
    name: 'Pain Guide without a match',
    path: '/pain-guide',
    prepare: (page) =>
      completePainGuide(page, { region: 'Ankle and foot', type: 'Burning', trigger: null }),
  },
  { name: 'Pain result', path: `/pain-guide/${findSampleId('pain')}` },
  { name: 'Open Chat', path: '/chat' },
  { name: 'Chat answer', path: '/chat', prepare: showAnswer },
  { name: 'Pattern question', path: '/find-my-pattern', prepare: showQuestion },
  { name: 'Pattern result', path: `/find-my-pattern/${findSampleId('pattern')}` },
  { name: 'Paywall', path: '/subscription', options: { hasTrial: false } },
  { name: 'Subscription', path: '/subscription' },
  { name: 'About', path: '/about' },
  { name: 'Privacy policy', path: '/legal/privacy' },
  { name: 'Not found', path: '/no/such/page' },
];
