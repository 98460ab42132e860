import { test as baseTest, expect } from '@playwright/test';
import { APP_ORIGIN, BACKEND_ORIGIN } from './ports';

export { expect };

export const STORAGE_PREFIX = 'fragrant-path/v1/';
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** Every test also asserts that the console has no errors and that no other host is contacted. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    const foreignUrls = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      // Chromium logs every failed request, and some tests fail requests on purpose.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        errors.push(message.text());
    });
    page.on('request', (request) => {
      if (![APP_ORIGIN, BACKEND_ORIGIN].includes(new URL(request.url()).origin))
        foreignUrls.push(request.url());
    });
    await runTest(page);
    expect(errors).toEqual([]);
    expect(foreignUrls).toEqual([]);
  },
});

/** Seeds storage and opens `path`. Storage is seeded only once, so a reload keeps the test's changes. */
export async function openApp(
  page,
  path,
  {
    hasAcceptedDisclaimer = true,
    hasTrial = false,
    hasConsent = false,
    textScale = 1,
    person = null,
    sandbox = {},
    records = {},
  } = {},
) {
  const now = new Date().toISOString();
  const appValues = {
    ...records,
    settings: {
      textScale,
      disclaimerAcceptedAt: hasAcceptedDisclaimer ? now : null,
      aiConsentAt: hasConsent ? now : null,
      activePersonId: person && 'test-person',
    },
    ...(person && { 'people/test-person': { id: 'test-person', ...person } }),
    ...(hasTrial && {
      entitlement: { entitlement: 'trial', entitlementCheckedAt: now, latestClockReadingAt: now },
    }),
  };
  const subscription = hasTrial ? { kind: 'trial', endsAtMs: Date.now() + WEEK_MS } : null;
  const entries = [
    ...Object.entries(appValues).map(([name, value]) => [STORAGE_PREFIX + name, value]),
    ['dev-sandbox', { state: { subscription, ...sandbox }, version: 0 }],
  ];
  await page.addInitScript((seedEntries) => {
    if (localStorage.getItem('dev-sandbox')) return;
    for (const [key, value] of seedEntries) localStorage.setItem(key, JSON.stringify(value));
  }, entries);
  await page.goto(path);
}

/** Screens beneath the top one stay in the DOM, so text is matched only where it is visible. */
export function getText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

/** Taps the control whose accessible name is `name`, or `name` followed by a comma or colon. */
export async function tapControl(page, name, role = 'button') {
  const escapedName = name.replace(/[.*+?()]/g, '\\$&');
  await page
    .getByRole(role, { name: new RegExp(`^${escapedName}($|[,:])`) })
    .first()
    .click();
}

export async function setSandboxControl(page, name, role = 'button') {
  await tapControl(page, 'Sandbox controls');
  await tapControl(page, name, role);
  await tapControl(page, 'Sandbox controls');
}

export async function sendMessage(page, text) {
  await page.getByRole('textbox', { name: 'Your message' }).fill(text);
  await page.getByRole('button', { name: /^(Agree and send|Send)$/ }).click();
}

export async function completePainGuide(
  page,
  { region = 'Lower back', type = 'Aching', trigger = 'Cold weather' } = {},
) {
  await tapControl(page, region, 'radio');
  await tapControl(page, 'Next');
  await tapControl(page, 'None of these', 'checkbox');
  await tapControl(page, 'Next');
  await page.getByRole('radio', { name: new RegExp(`^${type}`) }).click();
  await tapControl(page, 'Next');
  await page.getByRole('radio', { name: 'More than 1 month' }).click();
  await tapControl(page, 'Next');
  if (trigger) await tapControl(page, trigger, 'checkbox');
  await tapControl(page, 'See result');
}

export async function answerQuestions(page, questionCount, value) {
  for (let index = 0; index < questionCount; index++) {
    await page
      .getByRole('radiogroup', { name: 'How often' })
      .getByRole('radio')
      .nth(value - 1)
      .click();
    await page.getByRole('button', { name: /^(Next|See result)$/ }).click();
  }
}

/** Answers "Not sure" until the interview ends, and returns the number of questions. */
export async function finishInterview(page) {
  const unsureButton = page.getByRole('button', { name: 'Not sure' });
  const restartButton = page.getByRole('button', { name: 'Start again' });
  for (let questionCount = 0; ; questionCount++) {
    await expect(unsureButton.or(restartButton)).toBeVisible();
    if (await restartButton.isVisible()) return questionCount;
    await unsureButton.click();
  }
}

export function readStorageKeys(page) {
  return page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('fragrant-path/'))
      .sort(),
  );
}
