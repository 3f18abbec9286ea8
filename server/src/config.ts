import { z } from 'zod';
import { OperatorError } from './operatorError.ts';

const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'] as const;

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const trustProxySchema = z.union(
  [
    z.string().regex(/^\d+$/).transform(Number),
    // Express's own `true` trusts every hop, which lets a client choose its address.
    z.stringbool().transform(Number),
    z
      .string()
      .transform((list) => list.split(',').map((address) => address.trim()))
      .pipe(z.array(proxyAddressSchema)),
  ],
  'must be a proxy count or a comma-separated list of proxy addresses',
);

const databaseSchema = z.object({
  DATABASE_URL: z
    .string('is required')
    .regex(/^postgres(ql)?:\/\//, 'must be a URL such as postgresql://user:password@host/ayumi'),
});

const configSchema = databaseSchema
  .extend({
    JWT_SECRET: z.string('is required').min(32, 'must have at least 32 characters'),
    SMTP_URL: z
      .string('is required')
      .pipe(
        z.url({ protocol: /^smtps?$/, error: 'must be a URL such as smtps://user:password@host' }),
      ),
    MAIL_FROM: z.string('is required').includes('@', 'must contain an email address'),
    PORT: z.coerce
      .number('must be an integer from 0 to 65535')
      .int()
      .min(0)
      .max(65_535)
      .default(3000),
    HOST: z.string().default('127.0.0.1'),
    TRUST_PROXY: trustProxySchema.default(0),
    LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
    RATE_LIMIT_PER_MINUTE: z.coerce.number('must be a positive integer').int().min(1).default(600),
    OPERATOR_NAME: z.string().optional(),
    OPERATOR_CONTACT: z.string().optional(),
  })
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    jwtSecret: variables.JWT_SECRET,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    port: variables.PORT,
    host: variables.HOST,
    trustProxy: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    operatorName: variables.OPERATOR_NAME ?? null,
    operatorContact: variables.OPERATOR_CONTACT ?? null,
  }));

export type Config = z.output<typeof configSchema>;

function parseEnvironment<T>(schema: z.ZodType<T>, environment: NodeJS.ProcessEnv): T {
  // `PORT=` in an environment file means unset, not 0.
  const setVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(setVariables));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${String(path[0])} ${message}`);
  throw new OperatorError(['Invalid environment:', ...lines].join('\n'));
}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}

/** For operator commands, which need no other variable. */
export function loadDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}
