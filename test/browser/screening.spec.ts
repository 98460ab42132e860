import { library } from '@fragrant-path/knowledge';
import { sumBy } from '@fragrant-path/knowledge/arrays';
import { expect, getHeading, getText, openApp, tapControl, test } from './fixtures';

const WIND_COLD_HEADACHE_PATH = '/conditions/headache?patternId=headache-wind-cold';

async function readRecipe(page) {
  const oilLines = page.getByRole('button', { name: /, \d+ drops?\./ });
  await oilLines.first().waitFor();
  const labels = await oilLines.evaluateAll((elements) =>
    elements.map((element) => element.ariaLabel),
  );
  return labels.map((label) => {
    const [, name, dropCount] = /^(.+?), (\d+) drops?\./.exec(label);
    return { ...library.oils.find((oil) => oil.name === name), dropCount: Number(dropCount) };
  });
}

const countDrops = (recipe) => sumBy(recipe, ({ dropCount }) => dropCount);

async function openChildCough(page) {
  await openApp(page, '/conditions/child-cough', { hasTrial: true });
  await page.getByRole('radio').first().click();
  return page.getByRole('textbox', { name: 'How old is the child' });
}

test('a protocol with nobody selected says whom it is for and not for', async ({ page }) => {
  await openApp(page, WIND_COLD_HEADACHE_PATH);
  await expect(getText(page, 'For a healthy adult')).toBeVisible();
  await expect(getText(page, /^Not for children under 15, anyone who is pregnant/)).toBeVisible();
});

test.describe('back pain in pregnancy', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, '/conditions/low-back-pain?patternId=low-back-pain-cold-damp');
    await tapControl(page, 'Add person');
    await page.getByRole('textbox', { name: 'Name or nickname' }).fill('Ana');
    await page.getByRole('textbox', { name: 'Age in years' }).fill('31');
    await page.getByRole('checkbox', { name: 'Pregnancy' }).click();
    await tapControl(page, 'Save');
    await getText(page, 'For Ana (31 years, pregnancy)').waitFor();
  });

  test('is diluted to 1%', async ({ page }) => {
    expect(countDrops(await readRecipe(page))).toBe(6);
  });

  test('has no oil to avoid in pregnancy', async ({ page }) => {
    expect((await readRecipe(page)).flatMap(({ avoid }) => avoid)).not.toContain('pregnancy');
  });

  test('leaves out the lower back point with the reason', async ({ page }) => {
    await expect(getText(page, 'BL23 Shenshu. Not for anyone who is pregnant.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'BL23 Shenshu' })).toBeHidden();
  });
});

test.describe('a child’s cough', () => {
  test('shows no recipe until the age is known', async ({ page }) => {
    await expect(await openChildCough(page)).toBeVisible();
    await expect(page.getByRole('radiogroup', { name: 'Bottle size' })).toBeHidden();
  });

  test('gives a three-year-old 1% of oils fit for that age', async ({ page }) => {
    await (await openChildCough(page)).fill('3');
    const recipe = await readRecipe(page);
    expect(countDrops(recipe)).toBe(6);
    expect(recipe.filter(({ minAgeYears }) => minAgeYears > 3)).toEqual([]);
  });

  test('gives a child of 18 months no oils', async ({ page }) => {
    await (await openChildCough(page)).fill('18 months');
    await expect(getText(page, 'No essential oils under 2 years')).toBeVisible();
  });
});

test('a sore knee on warfarin leaves out the oils that affect bleeding', async ({ page }) => {
  const kneePain = library.conditions.find(({ id }) => id === 'knee-pain');
  const pattern = kneePain.patterns.find(({ protocol }) => protocol.oilIds.includes('ginger'));
  const person = { name: 'Joe', ageYears: 72, cautions: ['anticoagulants'] };
  await openApp(page, `/conditions/knee-pain?patternId=${pattern.id}`, { hasTrial: true, person });
  expect((await readRecipe(page)).flatMap(({ avoid }) => avoid)).not.toContain('anticoagulants');
  await expect(getText(page, 'Ginger. Not for people on blood thinners.')).toBeVisible();
});

test('an oil page says when it does not suit the selected person', async ({ page }) => {
  await openApp(page, '/oils/peppermint', { person: { name: 'Mia', ageYears: 4, cautions: [] } });
  await expect(getText(page, 'Not suitable for Mia')).toBeVisible();
});

test('an oil from the shelf can replace one that is missing', async ({ page }) => {
  await openApp(page, WIND_COLD_HEADACHE_PATH, {
    records: { shelf: { oilIds: ['frankincense'] } },
  });
  await tapControl(page, 'Use your Frankincense instead');
  expect((await readRecipe(page)).map(({ id }) => id)).toEqual([
    'ginger',
    'frankincense',
    'rosemary',
  ]);
});

test('Favourites lists what the shelf can make', async ({ page }) => {
  await openApp(page, '/favourites', {
    records: { shelf: { oilIds: ['ginger', 'marjoram-sweet', 'rosemary'] } },
  });
  await tapControl(page, 'Headache');
  await expect(getHeading(page, 'Wind-cold headache')).toBeInViewport();
});
