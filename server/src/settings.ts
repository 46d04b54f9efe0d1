import { array, number, object, string, ValidationError, type InferType } from 'yup';

export const DEFAULT_PORT = 3000;
export const DEFAULT_MAP_TILE_URL = 'https://tile.openstreetmap.org/{z}/{x}/{y}.png';

/** The settings that features read. Services receive theirs when they are constructed. */
export interface Settings {
  databaseUrl: string;
  /** An origin, with no trailing slash. */
  publicUrl: string;
  sessionSecret: string;
  operatorEmails: string[];
  /** The address that the terms and the privacy notice give. */
  contactEmail: string;
  metricsToken?: string;
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  mapTileUrl: string;
  /** The Apple team id and bundle id, joined by a dot. */
  iosAppId?: string;
  androidAppId?: string;
  /** SHA-256 fingerprints of the certificates that sign the Android app. */
  androidCertificateFingerprints: string[];
}

const requiredSchema = string().trim().required('${path} is not set');

const bucketCredentialSchema = requiredSchema.when('S3_BUCKET', ([bucket], schema) =>
  bucket ? schema : schema.notRequired(),
);

const listSchema = array(string().required())
  .transform((_value, text: string) =>
    text
      .toLowerCase()
      .split(/[\s,;]+/)
      .filter(Boolean),
  )
  .default([]);

function createUrlSchema(pattern: RegExp, example: string): typeof requiredSchema {
  return requiredSchema.matches(pattern, {
    message: `\${path} must be a URL such as ${example}`,
    excludeEmptyString: true,
  });
}

const environmentSchema = object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?:\/\//, 'postgres://user:password@host/database'),
  PORT: number()
    .typeError('PORT must be a number')
    .integer()
    .min(1)
    .max(65535)
    .default(DEFAULT_PORT),
  HOST: string().default('0.0.0.0'),
  PUBLIC_URL: createUrlSchema(/^https?:\/\/[^/\s]+\/?$/, 'https://jobs.example.com'),
  SESSION_SECRET: requiredSchema.min(32, 'SESSION_SECRET must have at least 32 characters'),
  SMTP_URL: createUrlSchema(/^smtps?:\/\//, 'smtps://user:password@host'),
  MAIL_FROM: requiredSchema,
  FILES_DIR: requiredSchema.when('S3_BUCKET', ([bucket], schema) =>
    bucket ? schema.notRequired() : schema,
  ),
  S3_BUCKET: string().trim(),
  S3_REGION: string().trim().default('us-east-1'),
  S3_ENDPOINT: string().trim(),
  S3_ACCESS_KEY_ID: bucketCredentialSchema,
  S3_SECRET_ACCESS_KEY: bucketCredentialSchema,
  EXPO_ACCESS_TOKEN: string().trim(),
  METRICS_TOKEN: string().trim(),
  CONTACT_EMAIL: string().trim().email('CONTACT_EMAIL must be an e-mail address'),
  OPERATOR_EMAILS: listSchema,
  TRUSTED_PROXIES: listSchema,
  MAP_TILE_URL: createUrlSchema(/^https?:\/\/.*\{z\}/, DEFAULT_MAP_TILE_URL).default(
    DEFAULT_MAP_TILE_URL,
  ),
  IOS_APP_ID: string().trim(),
  ANDROID_APP_ID: string().trim(),
  ANDROID_CERTIFICATE_FINGERPRINTS: listSchema,
  LOG_LEVEL: string().oneOf(['fatal', 'error', 'warn', 'info']).default('info'),
});

export type Environment = InferType<typeof environmentSchema>;

/** A configuration fault. The entry point prints its message without a stack trace. */
export class StartupError extends Error {}

export function parseEnvironment(variables: Record<string, string | undefined>): Environment {
  const nonEmptyVariables = Object.fromEntries(
    Object.entries(variables).filter(([, value]) => value),
  );
  try {
    return environmentSchema.validateSync(nonEmptyVariables, {
      abortEarly: false,
      stripUnknown: true,
    });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new StartupError(`${error.errors.join('; ')}. See docs/settings.md.`);
  }
}

export function getSettings(environment: Environment): Settings {
  return {
    databaseUrl: environment.DATABASE_URL,
    publicUrl: new URL(environment.PUBLIC_URL).origin,
    sessionSecret: environment.SESSION_SECRET,
    operatorEmails: environment.OPERATOR_EMAILS,
    contactEmail:
      environment.CONTACT_EMAIL ??
      environment.OPERATOR_EMAILS[0] ??
      environment.MAIL_FROM.replace(/^.*<|>$/g, ''),
    metricsToken: environment.METRICS_TOKEN,
    trustedProxies: environment.TRUSTED_PROXIES,
    mapTileUrl: environment.MAP_TILE_URL,
    iosAppId: environment.IOS_APP_ID,
    androidAppId: environment.ANDROID_APP_ID,
    androidCertificateFingerprints: environment.ANDROID_CERTIFICATE_FINGERPRINTS.map(
      (fingerprint) => fingerprint.toUpperCase(),
    ),
  };
}
