import { expect, getHeading, getText, openApp, tapControl, test } from './fixtures';

/** The picture, not its label, receives the tap. */
async function tapPictureLabel(page, text) {
  const picture = page.getByRole('img', { name: /./ }).filter({ hasText: text });
  await picture.hover();
  await picture.getByText(text).click({ force: true });
}

test('a free user gets from a complaint to a picture of a point', async ({ page }) => {
  await openApp(page, '/');
  await tapControl(page, 'Conditions');
  await tapControl(page, 'Neurological');
  await tapControl(page, 'Headache');
  await tapControl(page, 'Wind-cold headache', 'radio');
  await expect(getHeading(page, 'Wind-cold headache')).toBeInViewport();
  await tapControl(page, 'LI4 Hegu');
  await expect(page.getByRole('img', { name: /LI4/ })).toBeVisible();
});

test('the oil filters combine', async ({ page }) => {
  await openApp(page, '/oils');
  await tapControl(page, 'Singles', 'radio');
  await tapControl(page, 'Nature');
  await tapControl(page, 'Hot', 'radio');
  await tapControl(page, 'Meridian');
  await tapControl(page, 'Large intestine', 'radio');
  await expect(page.getByRole('button', { name: / · / })).toHaveText([/Black pepper/]);
});

test('a component opens its molecule', async ({ page }) => {
  await openApp(page, '/oils/lavender');
  await tapControl(page, 'linalool');
  await expect(getText(page, 'C₁₀H₁₈O')).toBeInViewport();
});

test('the acupoint list finds a code in another spelling', async ({ page }) => {
  await openApp(page, '/acupoints');
  await page.getByRole('searchbox').fill('ren 6');
  await expect(page.getByRole('button', { name: / · / }).first()).toContainText('CV6 Qihai');
});

test('a region of the body opens its plate, and a label on the plate opens its point', async ({
  page,
}) => {
  await openApp(page, '/body', { hasTrial: true });
  await tapPictureLabel(page, 'Face');
  await tapPictureLabel(page, 'EX-HN3');
  await expect(getHeading(page, 'EX-HN3 Yintang')).toBeVisible();
});

test('search forgives a misspelling', async ({ page }) => {
  await openApp(page, '/search');
  await page.getByRole('searchbox').fill('pepermint');
  await expect(page.getByRole('button', { name: / · / }).first()).toContainText('Peppermint');
});

test('a search without results suggests what to try', async ({ page }) => {
  await openApp(page, '/search');
  await page.getByRole('searchbox').fill('qzxqzx');
  await expect(getText(page, 'Try fewer words')).toBeVisible();
});

test('search shows the urgent-care banner without a subscription', async ({ page }) => {
  await openApp(page, '/search');
  await page.getByRole('searchbox').fill('toddler drank eucalyptus oil');
  await expect(getText(page, 'Seek urgent care')).toBeInViewport();
});

test('a double tap on a tile opens one screen', async ({ page }) => {
  await openApp(page, '/');
  await page.getByRole('button', { name: /^Oils/ }).evaluate((tile) => {
    tile.click();
    tile.click();
  });
  await tapControl(page, 'Back');
  await expect(getHeading(page, 'Library')).toBeVisible();
});

for (const path of [
  '/nowhere',
  '/oils/nothing',
  '/conditions/constructor',
  '/pain-guide/__proto__',
  '/chat/toString',
]) {
  test(`the wrong URL ${path} leads back to Home`, async ({ page }) => {
    await openApp(page, path);
    await tapControl(page, 'Go to Home');
    await expect(getHeading(page, 'Library')).toBeVisible();
  });
}

test('a wide window shows a centred column', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openApp(page, '/');
  expect(await page.getByRole('tablist').boundingBox()).toMatchObject({ x: 380, width: 520 });
});
