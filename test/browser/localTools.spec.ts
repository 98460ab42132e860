import {
  answerQuestions,
  completePainGuide,
  expect,
  getHeading,
  getText,
  openApp,
  tapControl,
  test,
} from './fixtures';

test('a half-finished assessment survives a restart', async ({ page }) => {
  await openApp(page, '/assessment', { hasTrial: true });
  await answerQuestions(page, 3, 2);
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Step 4 of 26' })).toBeVisible();
});

test('an unanswered question cannot be skipped', async ({ page }) => {
  await openApp(page, '/assessment', { hasTrial: true });
  await expect(page.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('a second assessment shows the change since the first', async ({ page }) => {
  await openApp(page, '/assessment', { hasTrial: true });
  await answerQuestions(page, 26, 3);
  await getHeading(page, 'Scores').waitFor();
  await page.goto('/assessment');
  await answerQuestions(page, 26, 2);
  await expect(getText(page, 'Down 25 since last time')).toBeVisible();
});

test('pain in the chest shows the urgent-care banner and goes no further', async ({ page }) => {
  await openApp(page, '/pain-guide', { hasTrial: true });
  await tapControl(page, 'Chest', 'radio');
  await expect(getText(page, 'Seek urgent care')).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('a ticked warning sign shows the urgent-care banner and goes no further', async ({ page }) => {
  await openApp(page, '/pain-guide', { hasTrial: true });
  await tapControl(page, 'Lower back', 'radio');
  await tapControl(page, 'Next');
  await page.getByRole('checkbox', { name: /saddle/ }).click();
  await expect(getText(page, 'Seek urgent care')).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('the warning signs cannot be skipped', async ({ page }) => {
  await openApp(page, '/pain-guide', { hasTrial: true });
  await tapControl(page, 'Lower back', 'radio');
  await tapControl(page, 'Next');
  await expect(page.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('belly pain for a pregnant person shows the urgent-care banner without a tick', async ({
  page,
}) => {
  await openApp(page, '/pain-guide', {
    hasTrial: true,
    person: { name: 'Ana', ageYears: 31, cautions: ['pregnancy'] },
  });
  await tapControl(page, 'Lower abdomen', 'radio');
  await expect(getText(page, 'Ring your maternity unit')).toBeInViewport();
});

test('pain without a match opens a prefilled chat', async ({ page }) => {
  await openApp(page, '/pain-guide', { hasTrial: true });
  await completePainGuide(page, { region: 'Ankle and foot', type: 'Burning', trigger: null });
  await tapControl(page, 'Ask in Open Chat');
  await expect(page.getByRole('textbox', { name: 'Your message' })).toHaveValue(/burning.*foot/);
});

test('Pain Guide works offline', async ({ page, context }) => {
  await openApp(page, '/pain-guide', { hasTrial: true });
  await getHeading(page, 'Where does it hurt?').waitFor();
  await context.setOffline(true);
  await completePainGuide(page);
  await expect(getHeading(page, 'Points to press')).toBeVisible();
});

test('a result is shared as text with the recipe on screen', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => delete Navigator.prototype.share);
  await openApp(page, '/pain-guide', { hasTrial: true });
  await completePainGuide(page);
  await tapControl(page, '100 ml', 'radio');
  await tapControl(page, 'Share result');
  await getText(page, 'Copied').waitFor();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /For a healthy adult\nOils: .+ drops\)\.\nAdd to 100 ml/,
  );
});

test('a saved result keeps whom it was for after another person is selected', async ({ page }) => {
  await openApp(page, '/pain-guide', {
    hasTrial: true,
    person: { name: 'Joe', ageYears: 72, cautions: [] },
  });
  await completePainGuide(page);
  await getHeading(page, 'Protocol').waitFor();
  await tapControl(page, 'Healthy adult', 'radio');
  await page.reload();
  await expect(getText(page, 'For Joe (72 years)')).toBeVisible();
});
