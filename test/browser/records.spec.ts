import { readFile } from 'node:fs/promises';
import {
  expect,
  getText,
  openApp,
  readStorageKeys,
  STORAGE_PREFIX,
  tapControl,
  test,
} from './fixtures';
import { SAMPLE_BACKUP_TEXT, SAMPLE_RECORDS } from '../fixtures/sampleRecords';

const SAMPLE_BACKUP = JSON.parse(SAMPLE_BACKUP_TEXT);
const getNote = (page) => page.getByRole('textbox', { name: 'My note' });
const getDeleteButtons = (page) => page.getByRole('button', { name: /^Delete / });

async function importText(page, text) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapControl(page, 'Import from a file'),
  ]);
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
  await page.getByRole('alert').waitFor();
}

function fillStorage(page) {
  return page.evaluate(() => {
    let filler = '';
    for (let chunkLength = 2 ** 22; chunkLength >= 1; chunkLength /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(chunkLength));
        filler += 'x'.repeat(chunkLength);
      } catch {
        // The chunk does not fit; the next one is half its size.
      }
    }
  });
}

test.describe('favourites', () => {
  test('a note is listed in Favourites after a restart', async ({ page }) => {
    await openApp(page, '/acupoints/LI4');
    await getNote(page).fill('Helps by evening');
    await page.goto('/favourites');
    await expect(page.getByRole('button', { name: 'LI4 Hegu, Helps by evening' })).toBeVisible();
  });

  test('removing a favourite with a note asks first', async ({ page }) => {
    await openApp(page, '/oils/ginger');
    await getNote(page).fill('Keep me');
    await tapControl(page, 'Remove from favourites');
    await tapControl(page, 'Keep them');
    await expect(getNote(page)).toHaveValue('Keep me');
  });

  test('a note over 500 characters is refused without being cut', async ({ page }) => {
    await openApp(page, '/oils/ginger');
    await getNote(page).fill('a'.repeat(501));
    await page.reload();
    await expect(getText(page, '501/500. Too long')).toBeVisible();
  });
});

test.describe('storage', () => {
  test('a full storage is reported, and the note stays on screen', async ({ page }) => {
    await openApp(page, '/oils/ginger');
    await fillStorage(page);
    await getNote(page).fill('Still here');
    await expect(getText(page, 'Not saved: storage is full')).toBeVisible();
    await expect(getNote(page)).toHaveValue('Still here');
  });

  test('Retry saves a failed write once there is room', async ({ page }) => {
    await openApp(page, '/oils/ginger');
    await fillStorage(page);
    await getNote(page).fill('Still here');
    await page.evaluate(() => localStorage.removeItem('filler'));
    await tapControl(page, 'Retry saving');
    await page.reload();
    await expect(getNote(page)).toHaveValue('Still here');
  });

  test('a damaged record is set aside and the rest still open', async ({ page }) => {
    await openApp(page, '/history', {
      records: { ...SAMPLE_RECORDS, 'history/1700000000000-chat-bad': { id: 7 } },
    });
    await expect(getText(page, 'We set aside 1 damaged record')).toBeVisible();
    await expect(getDeleteButtons(page)).toHaveCount(4);
    expect(await readStorageKeys(page)).toContain(
      'fragrant-path/quarantine/v1/history/1700000000000-chat-bad',
    );
  });

  test('"Delete all my data" leaves only the entitlement cache', async ({ page }) => {
    await openApp(page, '/settings', { hasTrial: true, records: SAMPLE_RECORDS });
    await tapControl(page, 'Delete all my data');
    await tapControl(page, 'Delete everything');
    await page.getByRole('button', { name: 'I understand' }).waitFor();
    expect(await readStorageKeys(page)).toEqual([`${STORAGE_PREFIX}entitlement`]);
  });

  test('after "Delete all my data" the disclaimer leads to an empty Home', async ({ page }) => {
    await openApp(page, '/settings', { records: SAMPLE_RECORDS });
    await tapControl(page, 'Delete all my data');
    await tapControl(page, 'Delete everything');
    await tapControl(page, 'I understand');
    await expect(getText(page, 'No saved results yet')).toBeVisible();
  });
});

test.describe('History', () => {
  test('filters by tool', async ({ page }) => {
    await openApp(page, '/history', { records: SAMPLE_RECORDS });
    await tapControl(page, 'Pain', 'radio');
    await expect(getDeleteButtons(page)).toHaveCount(1);
  });

  test('Undo stores a deleted record again', async ({ page }) => {
    await openApp(page, '/history', { records: SAMPLE_RECORDS });
    await getDeleteButtons(page).first().click();
    await tapControl(page, 'Undo');
    await page.reload();
    await expect(getDeleteButtons(page)).toHaveCount(4);
  });

  test('one Undo restores records deleted in quick succession', async ({ page }) => {
    await openApp(page, '/history', { records: SAMPLE_RECORDS });
    await getDeleteButtons(page).first().click();
    await getDeleteButtons(page).first().click();
    await tapControl(page, 'Undo');
    await expect(getDeleteButtons(page)).toHaveCount(4);
  });
});

test.describe('backup', () => {
  test('an export holds every record', async ({ page }) => {
    await openApp(page, '/settings', { records: SAMPLE_RECORDS });
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      tapControl(page, 'Export my data'),
    ]);
    const { history, favourites, people, shelf } = SAMPLE_BACKUP;
    expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
      history,
      favourites,
      people,
      shelf,
    });
  });

  test('a version 1 file imports on a new device', async ({ page }) => {
    await openApp(page, '/settings');
    await importText(page, SAMPLE_BACKUP_TEXT);
    await tapControl(page, 'History', 'tab');
    await expect(getDeleteButtons(page)).toHaveCount(4);
  });

  test('importing records that are already there adds none', async ({ page }) => {
    await openApp(page, '/settings', { records: SAMPLE_RECORDS });
    await importText(page, SAMPLE_BACKUP_TEXT);
    await expect(getText(page, 'Added 0 new records')).toBeVisible();
  });

  test('an import never grants an entitlement', async ({ page }) => {
    const grant = { entitlement: 'active', entitlementCheckedAt: new Date().toISOString() };
    await openApp(page, '/settings', { sandbox: { isStoreOffline: true } });
    await importText(
      page,
      JSON.stringify({
        ...SAMPLE_BACKUP,
        ...grant,
        settings: { ...SAMPLE_BACKUP.settings, ...grant },
      }),
    );
    await page.reload();
    await expect(getText(page, 'Free content only')).toBeVisible();
  });

  const createLargeBackup = (titleLength) => {
    const largeRecord = {
      ...SAMPLE_BACKUP.history[0],
      id: `${SAMPLE_BACKUP.history[0].id}0`,
      title: 'x'.repeat(titleLength),
    };
    return JSON.stringify({ ...SAMPLE_BACKUP, history: [...SAMPLE_BACKUP.history, largeRecord] });
  };
  for (const [kind, createText, expectedCause] of [
    ['truncated', () => SAMPLE_BACKUP_TEXT.slice(0, 900), 'damaged or incomplete'],
    ['foreign', () => '{"contacts":[]}', 'not a Fragrant Path export'],
    ['newer', () => JSON.stringify({ ...SAMPLE_BACKUP, formatVersion: 2 }), 'newer version'],
    ['21 MB', () => createLargeBackup(21_000_000), 'larger than 20 MB'],
    ['8 MB', () => createLargeBackup(8_000_000), 'more than this device can store'],
  ]) {
    test(`a ${kind} file is refused with its cause and changes nothing`, async ({ page }) => {
      await openApp(page, '/settings', { hasTrial: true });
      const keysBefore = await readStorageKeys(page);
      await importText(page, createText());
      await expect(getText(page, expectedCause)).toBeVisible();
      expect(await readStorageKeys(page)).toEqual(keysBefore);
    });
  }
});
