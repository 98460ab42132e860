import { runBackend } from '@fragrant-path/backend/src/runBackend';
import { checkSandboxReceipt } from './sandboxStore';

const DEV_DEFAULTS = {
  HOST: '127.0.0.1',
  PASS_SECRET: 'development-only-secret-never-deploy-this',
  CORS_ORIGINS: 'http://localhost:8081',
  // All local clients share one address.
  AI_REQUESTS_PER_HOUR: '10000',
  ENTITLEMENT_REQUESTS_PER_HOUR: '10000',
};

// A blank HOST must not fall through to the release default, which is every interface.
const overrides = Object.entries(process.env).filter(([, value]) => value?.trim());

runBackend(
  { ...DEV_DEFAULTS, ...Object.fromEntries(overrides) },
  { additionalStores: { sandbox: checkSandboxReceipt } },
);
