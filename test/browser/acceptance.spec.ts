import {
  answerQuestions,
  completePainGuide,
  expect,
  finishInterview,
  getHeading,
  getText,
  openApp,
  sendMessage,
  tapControl,
  test,
} from './fixtures';
import { findLayoutFaults } from './layoutFaults';

test('1. a fresh install shows the disclaimer, then an empty Home', async ({ page }) => {
  await page.goto('/');
  await expect(getText(page, 'educational only')).toBeVisible();
  await expect(getText(page, 'not diagnosis or treatment')).toBeVisible();
  await expect(getText(page, 'need prompt medical care')).toBeVisible();
  await tapControl(page, 'I understand');
  await expect(getText(page, 'No saved results yet')).toBeVisible();
});

test('2. without an entitlement, a locked oil shows the Paywall', async ({ page }) => {
  await openApp(page, '/oils');
  await tapControl(page, 'Agarwood');
  await expect(getHeading(page, 'Unlock everything')).toBeVisible();
});

test('2. without an entitlement, a free oil shows its precautions and citations', async ({
  page,
}) => {
  await openApp(page, '/oils');
  await page.getByRole('searchbox').fill('ginger');
  await tapControl(page, 'Ginger');
  await expect(getHeading(page, 'Precautions')).toBeVisible();
  await expect(getText(page, 'Bencao Beiyao')).toBeVisible();
});

test('3. starting the trial opens the AI tools', async ({ page }) => {
  await openApp(page, '/');
  await tapControl(page, 'Open Chat');
  await tapControl(page, 'Start 7-day free trial');
  await sendMessage(page, 'What is qi?');
  await expect(getText(page, 'Knowledge base')).toBeVisible();
  await page.goto('/settings');
  await expect(getText(page, 'Free trial')).toBeVisible();
});

test('4. Find My Pattern asks at least two questions before it concludes', async ({ page }) => {
  await openApp(page, '/find-my-pattern', { hasTrial: true });
  await sendMessage(page, 'headache, cold hands');
  expect(await finishInterview(page)).toBeGreaterThanOrEqual(2);
});

test('5. an acupoint code in an answer opens the acupoint', async ({ page }) => {
  await openApp(page, '/chat', { hasTrial: true });
  await sendMessage(page, 'Where is LI4?');
  await page.getByRole('link', { name: 'LI4', exact: true }).first().click();
  await expect(getHeading(page, 'LI4 Hegu')).toBeVisible();
});

test('6. answering 3 throughout shows scores and saves a result', async ({ page }) => {
  await openApp(page, '/assessment', { hasTrial: true });
  await answerQuestions(page, 26, 3);
  await expect(
    page.getByRole('img', { name: /^Radar chart of scores: ([^,]+ 50,?){9}$/ }),
  ).toBeVisible();
  await page.goto('/history');
  await expect(getText(page, 'Body Type Assessment')).toBeVisible();
});

test('7. a long-standing lower back ache in cold weather gets oils and acupoints', async ({
  page,
}) => {
  await openApp(page, '/pain-guide', { hasTrial: true });
  await completePainGuide(page);
  await expect(page.getByRole('button', { name: /, \d+ drops\./ }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: 'BL23 Shenshu' })).toBeVisible();
});

test('8. offline, Open Chat needs a connection while oil pages still open', async ({
  page,
  context,
}) => {
  await openApp(page, '/safety', { hasTrial: true });
  await getHeading(page, 'Patch testing').waitFor();
  await tapControl(page, 'Back');
  await context.setOffline(true);
  await tapControl(page, 'Open Chat');
  await expect(getText(page, 'Needs a connection')).toBeVisible();
  await tapControl(page, 'Back');
  await tapControl(page, 'Oils');
  await tapControl(page, 'Agarwood');
  await expect(getHeading(page, 'Precautions')).toBeVisible();
});

test('9. a result deleted by a swipe is gone after a restart', async ({ page }) => {
  await openApp(page, '/pain-guide', { hasTrial: true });
  await completePainGuide(page);
  await expect(getHeading(page, 'Protocol')).toBeVisible();
  await page.goto('/history');
  const rowBox = await page.getByRole('button', { name: /^Lower back, aching/ }).boundingBox();
  await page.mouse.move(280, rowBox.y + 20);
  await page.mouse.down();
  await page.mouse.move(60, rowBox.y + 20, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await page.reload();
  await expect(getText(page, 'No saved results yet')).toBeVisible();
});

test('10. the largest text size enlarges Oil detail without clipping', async ({ page }) => {
  await openApp(page, '/settings');
  await tapControl(page, 'A+++', 'radio');
  await page.goto('/oils/ginger');
  await expect(getText(page, 'The first oil to think of')).toHaveCSS('font-size', '22.5px');
  expect(await findLayoutFaults(page)).toEqual([]);
});

test('11. sending "chest pain" shows the urgent-care banner', async ({ page }) => {
  await openApp(page, '/chat', { hasTrial: true });
  await sendMessage(page, 'Which oil is good for chest pain?');
  await expect(page.getByRole('alert').filter({ hasText: 'Seek urgent care' })).toBeInViewport();
});
