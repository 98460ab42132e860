import { X509Certificate, createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { AppStoreSettings } from './clients/appStore';
import type { GooglePlaySettings } from './clients/googlePlay';
import type { ModelSettings } from './clients/model';

export interface Settings {
  host: string;
  port: number;
  passSecret: string;
  corsOrigins: string[];
  trustedProxies: string[];
  aiRequestsPerHour: number;
  entitlementRequestsPerHour: number;
  model?: ModelSettings;
  appStore?: AppStoreSettings;
  googlePlay?: GooglePlaySettings;
}

export type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {}

const MIN_SECRET_LENGTH = 32;
/** Leaves 10 s of the app's 30 s timeout for the network. */
const MAX_MODEL_TIMEOUT_MS = 20_000;

const requiredTextSchema = z.string({ error: 'is required' });
const httpUrlSchema = requiredTextSchema.pipe(
  z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }),
);
const countSchema = z.coerce.number().int().positive();
const originSchema = z
  .string()
  .refine((value) => URL.canParse(value) && new URL(value).origin === value, {
    error: 'must list origins such as https://app.example.com, without a path or wildcard',
  });
const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must list IP addresses or CIDR ranges',
});

function createListSchema<Item>(itemSchema: z.ZodType<Item, string>): z.ZodType<Item[], string> {
  return requiredTextSchema
    .transform((value) => value.split(/\s*,\s*/).filter(Boolean))
    .pipe(z.array(itemSchema).min(1));
}

function createFileSchema<Value>(
  description: string,
  parseFile: (contents: Buffer) => Value,
): z.ZodType<Value, string> {
  return requiredTextSchema.transform((path, context) => {
    try {
      return parseFile(readFileSync(path));
    } catch {
      // Neither the value nor the parser's message is reported: either could hold a private key.
      context.addIssue({ code: 'custom', message: `must be the path of ${description}` });
      return z.NEVER;
    }
  });
}

const serverSchema = z
  .object({
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
    PASS_SECRET: requiredTextSchema.min(MIN_SECRET_LENGTH, {
      error: `must have at least ${MIN_SECRET_LENGTH} characters`,
    }),
    CORS_ORIGINS: createListSchema(originSchema).default([]),
    TRUSTED_PROXIES: createListSchema(proxySchema).default([]),
    AI_REQUESTS_PER_HOUR: countSchema.default(120),
    ENTITLEMENT_REQUESTS_PER_HOUR: countSchema.default(240),
  })
  .transform((values) => ({
    host: values.HOST,
    port: values.PORT,
    passSecret: values.PASS_SECRET,
    corsOrigins: values.CORS_ORIGINS,
    trustedProxies: values.TRUSTED_PROXIES,
    aiRequestsPerHour: values.AI_REQUESTS_PER_HOUR,
    entitlementRequestsPerHour: values.ENTITLEMENT_REQUESTS_PER_HOUR,
  }));

const modelSchema = z
  .object({
    MODEL_BASE_URL: httpUrlSchema,
    MODEL_NAME: requiredTextSchema,
    MODEL_API_KEY: requiredTextSchema,
    MODEL_TIMEOUT_MS: countSchema.max(MAX_MODEL_TIMEOUT_MS).default(12_000),
    MODEL_CALLS_PER_DAY: z.coerce.number().int().min(0).default(2000),
  })
  .transform((values) => ({
    baseUrl: values.MODEL_BASE_URL,
    name: values.MODEL_NAME,
    apiKey: values.MODEL_API_KEY,
    timeoutMs: values.MODEL_TIMEOUT_MS,
    callsPerDay: values.MODEL_CALLS_PER_DAY,
  }));

const appStoreSchema = z
  .object({
    APP_STORE_BUNDLE_ID: requiredTextSchema,
    APP_STORE_PRODUCT_IDS: createListSchema(z.string()),
    APP_STORE_ROOT_CERTIFICATE_PATHS: createListSchema(
      createFileSchema('a readable DER or PEM certificate', (file) => new X509Certificate(file)),
    ),
    APP_STORE_ENVIRONMENTS: createListSchema(z.enum(['Production', 'Sandbox'])).default([
      'Production',
      'Sandbox',
    ]),
  })
  .transform((values) => ({
    bundleId: values.APP_STORE_BUNDLE_ID,
    productIds: values.APP_STORE_PRODUCT_IDS,
    rootCertificates: values.APP_STORE_ROOT_CERTIFICATE_PATHS,
    environments: values.APP_STORE_ENVIRONMENTS,
  }));

const serviceAccountSchema = z
  .object({ client_email: z.string(), private_key: z.string(), token_uri: httpUrlSchema })
  .transform((account) => ({
    email: account.client_email,
    privateKey: createPrivateKey(account.private_key),
    tokenUrl: account.token_uri,
  }));

const googlePlaySchema = z
  .object({
    GOOGLE_PLAY_PACKAGE_NAME: requiredTextSchema,
    GOOGLE_PLAY_PRODUCT_IDS: createListSchema(z.string()),
    GOOGLE_PLAY_SERVICE_ACCOUNT_PATH: createFileSchema(
      'a readable JSON service account key',
      (file) => serviceAccountSchema.parse(JSON.parse(file.toString())),
    ),
    GOOGLE_PLAY_API_URL: httpUrlSchema.default('https://androidpublisher.googleapis.com'),
  })
  .transform((values) => ({
    packageName: values.GOOGLE_PLAY_PACKAGE_NAME,
    productIds: values.GOOGLE_PLAY_PRODUCT_IDS,
    serviceAccount: values.GOOGLE_PLAY_SERVICE_ACCOUNT_PATH,
    apiUrl: values.GOOGLE_PLAY_API_URL,
  }));

function parseGroup<Group>(schema: z.ZodType<Group>, environment: Environment): Group {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new SettingsError(['Invalid settings', ...problems].join('\n  '));
}

/** A group is off while all its required variables are unset. Setting one requires the others. */
function parseOptionalGroup<Group>(
  schema: z.ZodType<Group> & { in: z.ZodObject },
  environment: Environment,
): Group | undefined {
  const isEnabled = Object.entries(schema.in.shape).some(
    ([name, variableSchema]) => environment[name] && !variableSchema.safeParse(undefined).success,
  );
  return isEnabled ? parseGroup(schema, environment) : undefined;
}

/** Throws a SettingsError that names the invalid variables. A blank variable counts as unset. */
export function parseSettings(rawEnvironment: Environment): Settings {
  const environment = Object.fromEntries(
    Object.entries(rawEnvironment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  return {
    ...parseGroup(serverSchema, environment),
    model: parseOptionalGroup(modelSchema, environment),
    appStore: parseOptionalGroup(appStoreSchema, environment),
    googlePlay: parseOptionalGroup(googlePlaySchema, environment),
  };
}
