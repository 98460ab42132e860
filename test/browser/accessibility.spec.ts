import AxeBuilder from '@axe-core/playwright';
import { expect, getHeading, openApp, tapControl, test } from './fixtures';
import { findLayoutFaults, findSmallTargets } from './layoutFaults';
import { SAMPLE_RECORDS } from '../fixtures/sampleRecords';
import { SCREEN_STATES } from './screenStates';

async function openState(page, { path, options, prepare }, textScale) {
  await openApp(page, path, { hasTrial: true, records: SAMPLE_RECORDS, textScale, ...options });
  await page.getByRole('heading').first().waitFor();
  await prepare?.(page);
  await page.waitForLoadState('networkidle');
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const state of SCREEN_STATES) {
  test(`${state.name} has no serious accessibility violation or small target`, async ({ page }) => {
    await openState(page, state, 1);
    expect([...(await findSeriousViolations(page)), ...(await findSmallTargets(page))]).toEqual([]);
  });

  test(`${state.name} fits 320 px with the largest text`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await openState(page, state, 1.5);
    expect(await findLayoutFaults(page)).toEqual([]);
  });
}

test('findLayoutFaults reports text that cannot wrap', async ({ page }) => {
  await openApp(page, '/about');
  await getHeading(page, 'Who wrote it').waitFor();
  await page.addStyleTag({ content: '[dir="auto"] { white-space: nowrap !important; }' });
  expect(await findLayoutFaults(page)).not.toEqual([]);
});

test('a full-height sheet keeps its title in view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, '/glossary', { textScale: 1.5 });
  await tapControl(page, 'Acupressure');
  const title = getHeading(page, 'Acupressure');
  await expect(title).toBeInViewport();
  await (await title.elementHandle()).waitForElementState('stable');
  await expect(title).toBeInViewport({ ratio: 1 });
});

test.describe('keyboard', () => {
  test('Enter activates a button', async ({ page }) => {
    await openApp(page, '/');
    await page.getByRole('button', { name: /^Oils/ }).press('Enter');
    await expect(getHeading(page, 'Oils')).toBeVisible();
  });

  test('Space toggles a checkbox', async ({ page }) => {
    await openApp(page, '/person');
    await page.getByRole('checkbox', { name: 'Asthma' }).press('Space');
    await expect(page.getByRole('checkbox', { name: 'Asthma' })).toBeChecked();
  });

  test('Enter follows a link inside a sentence', async ({ page }) => {
    await openApp(page, '/oils/ginger');
    await page.getByRole('link', { name: 'qi', exact: true }).first().press('Enter');
    await expect(getHeading(page, 'Qi')).toBeVisible();
  });

  test('Escape closes a sheet', async ({ page }) => {
    await openApp(page, '/oils');
    await tapControl(page, 'Nature');
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});
