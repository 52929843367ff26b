import * as z from 'zod';
import { ConfigurationError } from './configuration-error';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** A tracked trip makes about 12 requests a minute, and a carrier can put 1,000 riders behind one address. */
const DEFAULT_RATE_LIMIT_PER_MINUTE = 12_000;

function createIntegerSchema(minimum: number, maximum: number): z.ZodType<number, string> {
  const error = `expected an integer from ${minimum} to ${maximum}`;
  return z.string().regex(/^\d+$/, error).transform(Number).pipe(z.number().min(minimum, error).max(maximum, error));
}

const portSchema = createIntegerSchema(0, 65_535);

const hostSchema = z.union([z.ipv4(), z.ipv6(), z.hostname()], 'expected an IP address or a host name');

const proxyAddressSchema = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])])
  .refine(address => !address.endsWith('/0'));

/** Express's `trust proxy` values except those that trust every client to choose its own rate limit key. */
const trustProxySchema = z.string().transform((text, context) => {
  if (/^\d+$/.test(text)) return Number(text);
  const addresses = text.toLowerCase().split(/\s*,\s*/);
  if (!z.array(proxyAddressSchema).safeParse(addresses).success) {
    context.addIssue('expected the number of proxies (0 for none), or their comma-separated addresses or subnets');
  }
  return addresses;
});

const serverConfigSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'expected postgres://user:password@host:port/database' }),
    HOST: hostSchema.default(LOOPBACK_ADDRESS),
    PORT: portSchema.default(3000),
    METRICS_HOST: hostSchema.default(LOOPBACK_ADDRESS),
    METRICS_PORT: portSchema.default(9464),
    LOG_LEVEL: z
      .string()
      .toLowerCase()
      .pipe(z.enum(['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent']))
      .default('info'),
    TRUST_PROXY: trustProxySchema.default(0),
    RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 1_000_000_000).default(DEFAULT_RATE_LIMIT_PER_MINUTE),
  })
  .transform(variables => ({
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    metricsHost: variables.METRICS_HOST,
    metricsPort: variables.METRICS_PORT,
    logLevel: variables.LOG_LEVEL,
    trustProxy: variables.TRUST_PROXY,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
  }));
export type ServerConfig = z.infer<typeof serverConfigSchema>;

const API_KEY_ERROR = 'expected a key from developer.wmata.com';

const wmataConfigSchema = z
  .object({
    WMATA_API_KEY: z.string(API_KEY_ERROR).regex(/^[!-~]+$/, API_KEY_ERROR),
    WMATA_BASE_URL: z
      .url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' })
      .default('https://api.wmata.com'),
  })
  .transform(variables => ({ apiKey: variables.WMATA_API_KEY, baseUrl: variables.WMATA_BASE_URL }));
type WmataConfig = z.infer<typeof wmataConfigSchema>;

/** Trims every value and omits the empty ones, so that `PORT=` means the same as no `PORT`. */
export function normalizeEnvironment(environment: NodeJS.ProcessEnv): Record<string, string> {
  const entries = Object.entries(environment).map(([name, value = '']) => [name, value.trim()] as const);
  return Object.fromEntries(entries.filter(([, value]) => value !== ''));
}

/** The error names each invalid variable but not its value, which may be a secret. */
function parseEnvironment<Config>(schema: z.ZodType<Config>, environment: NodeJS.ProcessEnv): Config {
  const result = schema.safeParse(normalizeEnvironment(environment));
  if (result.success) return result.data;
  const reasons = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
  throw new ConfigurationError(`Missing or invalid environment variable. ${reasons.join('; ')}`);
}

export function parseServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  return parseEnvironment(serverConfigSchema, environment);
}

export function parseWmataConfig(environment: NodeJS.ProcessEnv): WmataConfig {
  return parseEnvironment(wmataConfigSchema, environment);
}

export function parseProductionConfig(environment: NodeJS.ProcessEnv): ServerConfig & WmataConfig {
  return parseEnvironment(serverConfigSchema.and(wmataConfigSchema), environment);
}
