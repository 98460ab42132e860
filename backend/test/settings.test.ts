import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { parseSettings } from '../src/settings';
import { PASS_SECRET } from './support/testBackend';

const MODEL = {
  MODEL_BASE_URL: 'https://model.example.com/v1',
  MODEL_NAME: 'name',
  MODEL_API_KEY: 'key',
};

test('.env.example with a secret gives the defaults, with no model or store', () => {
  const example = parseEnv(readFileSync(path.join(__dirname, '../.env.example'), 'utf8'));
  const settings = parseSettings({ ...example, PASS_SECRET });
  expect(settings).toEqual(parseSettings({ PASS_SECRET }));
  expect(settings).toMatchObject({ model: undefined, appStore: undefined, googlePlay: undefined });
});

test.each([
  ['PASS_SECRET', { PASS_SECRET: ' ' }],
  ['PASS_SECRET', { PASS_SECRET: 'short' }],
  ['PORT', { PORT: 'eighty' }],
  ['AI_REQUESTS_PER_HOUR', { AI_REQUESTS_PER_HOUR: '0' }],
  ['CORS_ORIGINS', { CORS_ORIGINS: '*' }],
  ['TRUSTED_PROXIES', { TRUSTED_PROXIES: 'true' }],
  ['MODEL_BASE_URL', { ...MODEL, MODEL_BASE_URL: '' }],
  ['MODEL_API_KEY', { ...MODEL, MODEL_API_KEY: undefined }],
  ['MODEL_TIMEOUT_MS', { ...MODEL, MODEL_TIMEOUT_MS: '30000' }],
  ['APP_STORE_ROOT_CERTIFICATE_PATHS', { APP_STORE_ROOT_CERTIFICATE_PATHS: 'missing.cer' }],
  ['APP_STORE_ENVIRONMENTS', { APP_STORE_BUNDLE_ID: 'app', APP_STORE_ENVIRONMENTS: 'Xcode' }],
  ['GOOGLE_PLAY_SERVICE_ACCOUNT_PATH', { GOOGLE_PLAY_PACKAGE_NAME: 'app' }],
])('the error names %s for %j', (name, environment) => {
  expect(() => parseSettings({ PASS_SECRET, ...environment })).toThrow(`${name}: `);
});
