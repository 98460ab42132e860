import {
  expect,
  getHeading,
  getText,
  openApp,
  setSandboxControl,
  tapControl,
  test,
} from './fixtures';
import { findSampleId, SAMPLE_RECORDS } from '../fixtures/sampleRecords';

const LOCKED_OIL_PATH = '/oils/myrrh';
const getPaywall = (page) => getHeading(page, 'Unlock everything');

for (const path of [
  LOCKED_OIL_PATH,
  '/conditions/gout',
  '/acupoints/GV26',
  '/acupoints/GV26/picture',
  '/chat',
  '/find-my-pattern',
  '/assessment',
  '/pain-guide',
]) {
  test(`the URL ${path} goes through the lock`, async ({ page }) => {
    await openApp(page, path);
    await expect(getPaywall(page)).toBeVisible();
  });
}

test('an invented session id does not open the chat', async ({ page }) => {
  await openApp(page, '/chat/anything');
  await expect(getHeading(page, 'Not found')).toBeVisible();
});

test('a started trial survives a reload', async ({ page }) => {
  await openApp(page, LOCKED_OIL_PATH);
  await tapControl(page, 'Start 7-day free trial');
  await getHeading(page, 'Myrrh').waitFor();
  await page.reload();
  await expect(getHeading(page, 'Myrrh')).toBeVisible();
});

test('a failed purchase shows an error on the Paywall', async ({ page }) => {
  await openApp(page, LOCKED_OIL_PATH, { sandbox: { shouldFailPurchase: true } });
  await tapControl(page, 'Start 7-day free trial');
  await expect(getText(page, 'The purchase did not go through')).toBeVisible();
});

test('a trial that ends with a screen open locks it and is not offered again', async ({ page }) => {
  await openApp(page, LOCKED_OIL_PATH, { hasTrial: true });
  await setSandboxControl(page, '+8 days');
  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeVisible();
});

test('the cached entitlement counts while the store is unreachable', async ({ page }) => {
  await openApp(page, LOCKED_OIL_PATH, {
    hasTrial: true,
    sandbox: { isStoreOffline: true, clockOffsetMs: 71 * 3_600_000 },
  });
  await expect(getHeading(page, 'Myrrh')).toBeVisible();
});

test('the cached entitlement lapses after 72 hours offline', async ({ page }) => {
  await openApp(page, LOCKED_OIL_PATH, {
    hasTrial: true,
    sandbox: { isStoreOffline: true, clockOffsetMs: 73 * 3_600_000 },
  });
  await expect(getText(page, 'We need to check your subscription')).toBeVisible();
});

test('a backend outage keeps the cached entitlement', async ({ page }) => {
  await page.route('**/entitlement', (route) => route.fulfill({ status: 503, json: {} }));
  await openApp(page, LOCKED_OIL_PATH, { hasTrial: true });
  await page.waitForLoadState('networkidle');
  await expect(getHeading(page, 'Myrrh')).toBeVisible();
});

test('restoring without a subscription says so', async ({ page }) => {
  await openApp(page, '/settings');
  await tapControl(page, 'Restore purchases');
  await expect(getText(page, 'Nothing to restore')).toBeVisible();
});

test('a saved result opens without a subscription', async ({ page }) => {
  await openApp(page, `/find-my-pattern/${findSampleId('pattern')}`, { records: SAMPLE_RECORDS });
  await expect(getHeading(page, 'Points to press')).toBeVisible();
});

test('a locked oil’s cautions are free to read', async ({ page }) => {
  await openApp(page, '/safety/oils');
  await page.getByRole('searchbox').fill('wintergreen');
  await expect(getText(page, 'Too hazardous for home use')).toBeVisible();
});

test('subscribing from a saved chat returns to that chat', async ({ page }) => {
  await openApp(page, `/chat/${findSampleId('chat')}`, { records: SAMPLE_RECORDS });
  await tapControl(page, 'Subscribe to continue');
  await tapControl(page, 'Start 7-day free trial');
  await expect(page.getByRole('textbox', { name: 'Your message' })).toBeVisible();
});
