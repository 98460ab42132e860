import {
  expect,
  finishInterview,
  getHeading,
  getText,
  openApp,
  sendMessage,
  STORAGE_PREFIX,
  tapControl,
  test,
} from './fixtures';

const SUBSCRIBER = { hasTrial: true, hasConsent: true };
const CANNED = { ...SUBSCRIBER, sandbox: { usesCannedReplies: true } };
const BASE_REPLY = {
  text: 'Reply.',
  sourceType: 'kb',
  citations: [],
  acupointCodes: [],
  isModelWritten: false,
};

const getAnswers = (page) => page.getByRole('button', { name: 'Copy answer' });
const getInput = (page) => page.getByRole('textbox', { name: 'Your message' });

function readSession(page) {
  return page.evaluate(
    (prefix) =>
      JSON.parse(localStorage[Object.keys(localStorage).find((key) => key.startsWith(prefix))]),
    `${STORAGE_PREFIX}history/`,
  );
}

test.describe('canned replies', () => {
  test('a chat answer links known codes and leaves unknown ones as text', async ({ page }) => {
    await openApp(page, '/chat', CANNED);
    await sendMessage(page, 'hello');
    await expect(page.getByRole('link', { name: 'LI4' })).toBeVisible();
    await expect(page.getByRole('link', { name: 'ZZ99' })).toBeHidden();
  });

  test('a literature answer without citations shows "No source found"', async ({ page }) => {
    await openApp(page, '/chat', CANNED);
    await sendMessage(page, 'literature');
    await expect(getText(page, 'No source found')).toBeVisible();
  });

  test('a follow-up question sends the chosen chips joined by "; "', async ({ page }) => {
    await openApp(page, '/find-my-pattern', CANNED);
    await sendMessage(page, 'headache');
    await tapControl(page, 'Chills', 'checkbox');
    await tapControl(page, 'Worse in wind', 'checkbox');
    await tapControl(page, 'Send');
    await expect(getText(page, 'Chills; Worse in wind')).toBeVisible();
  });

  test('a known pattern id links to its condition protocol', async ({ page }) => {
    await openApp(page, '/find-my-pattern', CANNED);
    await sendMessage(page, 'headache');
    await finishInterview(page);
    await expect(getText(page, 'Medium confidence')).toBeVisible();
    await tapControl(page, 'Open the condition protocol');
    await expect(page).toHaveURL(/conditions\/headache\?patternId=headache-wind-cold/);
  });

  test('an unknown pattern id shows "No confident match" with its body system', async ({
    page,
  }) => {
    await openApp(page, '/find-my-pattern', CANNED);
    await sendMessage(page, 'unknown');
    await finishInterview(page);
    await expect(getHeading(page, 'No confident match')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Browse Neurological' })).toBeVisible();
  });

  test('a 429 shows "Try again later"', async ({ page }) => {
    await openApp(page, '/chat', CANNED);
    await sendMessage(page, '429');
    await expect(getText(page, 'Try again later')).toBeVisible();
  });

  test('a timeout shows Retry and marks the session failed', async ({ page }) => {
    await page.clock.install();
    await openApp(page, '/chat', CANNED);
    await sendMessage(page, 'timeout');
    await page.getByRole('progressbar').waitFor();
    await page.clock.fastForward(30_000);
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    expect((await readSession(page)).status).toBe('failed');
  });
});

test.describe('failures', () => {
  test('a stalled HTTP request is aborted after 30 seconds', async ({ page }) => {
    await page.clock.install();
    await page.route('**/ai/chat', () => {});
    await openApp(page, '/chat', SUBSCRIBER);
    await Promise.all([page.waitForRequest('**/ai/chat'), sendMessage(page, 'What is qi?')]);
    await page.clock.fastForward(30_000);
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  });

  test('Retry answers the saved message without repeating it', async ({ page }) => {
    await page.route('**/ai/chat', (route) => route.abort(), { times: 1 });
    await openApp(page, '/chat', SUBSCRIBER);
    await sendMessage(page, 'What is qi?');
    await tapControl(page, 'Retry');
    await getAnswers(page).waitFor();
    expect((await readSession(page)).messages.map(({ role }) => role)).toEqual([
      'user',
      'assistant',
    ]);
  });

  test('a 401 fetches a new pass and succeeds without Retry', async ({ page }) => {
    await page.route('**/ai/chat', (route) => route.fulfill({ status: 401, json: {} }), {
      times: 1,
    });
    await openApp(page, '/chat', SUBSCRIBER);
    await sendMessage(page, 'What is qi?');
    await expect(getAnswers(page)).toBeVisible();
  });

  test('the urgent-care banner shows when the backend answers 429', async ({ page }) => {
    await page.route('**/ai/chat', (route) => route.fulfill({ status: 429, json: {} }));
    await openApp(page, '/chat', SUBSCRIBER);
    await sendMessage(page, 'I can’t breathe');
    await getText(page, 'Try again later').waitFor();
    await expect(getText(page, 'Seek urgent care')).toBeVisible();
  });

  test('the urgent-care banner shows offline while the user types', async ({ page, context }) => {
    await openApp(page, '/chat', SUBSCRIBER);
    await getInput(page).waitFor();
    await context.setOffline(true);
    await getInput(page).fill('my son keeps fainting');
    await expect(getText(page, 'Seek urgent care')).toBeInViewport();
  });

  test('the thirty-first request of an hour is refused after a restart', async ({ page }) => {
    await openApp(page, '/chat', {
      ...SUBSCRIBER,
      records: { 'request-log': { timestampsMs: Array(29).fill(Date.now()) } },
    });
    await sendMessage(page, 'What is qi?');
    await getAnswers(page).waitFor();
    await page.reload();
    await sendMessage(page, 'What is yin?');
    await expect(getText(page, 'Try again later')).toBeVisible();
  });

  test('the app refuses a conclusion before the second question', async ({ page }) => {
    await page.route('**/ai/pattern', (route) =>
      route.fulfill({ json: { ...BASE_REPLY, patternId: 'headache-wind-cold' } }),
    );
    await openApp(page, '/find-my-pattern', SUBSCRIBER);
    await sendMessage(page, 'headache');
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  });

  test('the app ends an interview after six questions', async ({ page }) => {
    await page.route('**/ai/pattern', (route) =>
      route.fulfill({ json: { ...BASE_REPLY, choices: ['Thirsty'] } }),
    );
    await openApp(page, '/find-my-pattern', SUBSCRIBER);
    await sendMessage(page, 'headache');
    expect(await finishInterview(page)).toBe(6);
  });
});

test.describe('typed text', () => {
  test('over 1,000 characters is refused and kept', async ({ page }) => {
    await openApp(page, '/chat', SUBSCRIBER);
    await getInput(page).fill('a'.repeat(1001));
    await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
    await expect(getText(page, '1001/1000 characters')).toBeVisible();
  });

  test('is sent together with "Not sure"', async ({ page }) => {
    await openApp(page, '/find-my-pattern', CANNED);
    await sendMessage(page, 'headache');
    await getInput(page).fill('I am pregnant');
    await finishInterview(page);
    await expect(getText(page, 'For an adult (pregnancy)')).toBeVisible();
  });

  test('survives a restart', async ({ page }) => {
    await openApp(page, '/chat', SUBSCRIBER);
    await getInput(page).fill('Half a quest');
    await page.reload();
    await expect(getInput(page)).toHaveValue('Half a quest');
  });

  test('is sent once on a double tap', async ({ page }) => {
    await openApp(page, '/chat', SUBSCRIBER);
    await getInput(page).fill('What is qi?');
    await page.getByRole('button', { name: 'Send' }).dblclick();
    await getAnswers(page).waitFor();
    expect((await readSession(page)).messages).toHaveLength(2);
  });

  test('is shown as text, not markup', async ({ page }) => {
    const markup = '<img src="https://example.com/x.png"> **bold**';
    await openApp(page, '/chat', SUBSCRIBER);
    await sendMessage(page, markup);
    await expect(getText(page, markup)).toBeVisible();
  });
});

test('a reply that arrives after going back is saved', async ({ page }) => {
  const heldRoute = new Promise((resolve) => page.route('**/ai/chat', resolve));
  await openApp(page, '/chat', SUBSCRIBER);
  await sendMessage(page, 'What is qi?');
  await tapControl(page, 'Back');
  await (await heldRoute).continue();
  await tapControl(page, 'What is qi?');
  await expect(getAnswers(page)).toBeVisible();
});

test('the first message needs agreement', async ({ page }) => {
  await openApp(page, '/chat', { hasTrial: true });
  await tapControl(page, 'Where is LI4?');
  await expect(getText(page, 'Before you send')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Agree and send' })).toBeEnabled();
});

test('a request carries no identifier, cookie or profile', async ({ page, context }) => {
  await context.addCookies([{ name: 'tracker', value: '1', domain: 'localhost', path: '/' }]);
  await openApp(page, '/chat', {
    ...SUBSCRIBER,
    person: { name: 'Ana', ageYears: 31, cautions: ['pregnancy'] },
  });
  await page.waitForLoadState('networkidle');
  const [request] = await Promise.all([
    page.waitForRequest('**/ai/chat'),
    sendMessage(page, 'What is qi?'),
  ]);
  const browserHeader = /^(accept|connection|content-|host|origin|referer|sec-|user-agent)/;
  expect(
    Object.keys(await request.allHeaders()).filter((name) => !browserHeader.test(name)),
  ).toEqual(['authorization']);
  expect(request.postDataJSON()).toEqual({ tool: 'chat', prompt: 'What is qi?', messages: [] });
});

test('the device warns about an oil in an answer that does not suit the selected person', async ({
  page,
}) => {
  await openApp(page, '/chat', { ...CANNED, person: { name: 'Mia', ageYears: 4, cautions: [] } });
  await sendMessage(page, 'hello');
  await expect(getText(page, 'Peppermint. Not for children under 11.')).toBeVisible();
});

test('an answer can be copied', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, '/chat', CANNED);
  await sendMessage(page, 'literature');
  await getAnswers(page).click();
  await getText(page, 'Copied').waitFor();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'Canned literature answer.',
  );
});
