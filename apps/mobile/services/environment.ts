import * as z from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ });

const environmentSchema = z.object({
  EXPO_PUBLIC_API_URL: httpUrlSchema,
  EXPO_PUBLIC_SENTRY_DSN: httpUrlSchema.or(z.literal('')).default(''),
});

interface Environment {
  apiUrl: string;
  /** Empty when crash reports are disabled. */
  sentryDsn: string;
}

/** Throws an error that names each invalid variable. */
export function parseEnvironment(
  variables: Record<keyof z.infer<typeof environmentSchema>, string | undefined>
): Environment {
  const result = environmentSchema.safeParse(variables);
  if (!result.success) throw new Error(`Invalid environment:\n${z.prettifyError(result.error)}`);
  return { apiUrl: result.data.EXPO_PUBLIC_API_URL, sentryDsn: result.data.EXPO_PUBLIC_SENTRY_DSN };
}
