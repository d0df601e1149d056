import * as z from 'zod/mini';

const MIN_SECRET_LENGTH = 32;

function createIntegerSchema(minimum: number, maximum: number): z.ZodMiniType<number> {
  const error = `must be an integer from ${minimum} to ${maximum}`;
  return z.pipe(z.coerce.number(error), z.int(error).check(z.minimum(minimum, error), z.maximum(maximum, error)));
}

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });

const configSchema = z.object({
  DATABASE_URL: z.string().check(z.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL')),
  SCAN_SECRET: z.string().check(z.minLength(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`)),
  PORT: createIntegerSchema(0, 65_535),
  SCAN_HOST: z._default(z.string(), '0.0.0.0'),
  SCAN_TRUSTED_PROXIES: z.optional(z.string()),
  CORS_ORIGIN: z.optional(httpUrlSchema),
  SCAN_REQUESTS_PER_MINUTE: z._default(createIntegerSchema(1, 1_000_000), 60),
  SCAN_FREE_READS_PER_DAY: z._default(createIntegerSchema(0, 1_000_000), 1000),
  SCAN_MODEL_API_KEY: z.optional(z.string()),
  SCAN_MODEL_URL: z._default(httpUrlSchema, 'https://api.anthropic.com'),
  SCAN_MODEL: z._default(z.string(), 'claude-sonnet-5-6'),
  SCAN_GOOGLE_KEY_FILE: z.optional(z.string()),
  SCAN_GOOGLE_API_URL: z._default(httpUrlSchema, 'https://androidpublisher.googleapis.com'),
});

export type Config = z.infer<typeof configSchema>;

/** Throws an error that names each missing or invalid variable, without its value. An empty variable is unset. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const parsed = configSchema.safeParse(variables);
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables ? `${name} ${message}` : `${name} is not set`;
  });
  throw new Error(problems.join('; '));
}
