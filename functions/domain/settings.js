import { z } from 'zod';

export const requiredTextSchema = z.string({ error: 'is missing' });

/** Without a trailing slash, so that a path can be appended. */
export const httpsUrlSchema = requiredTextSchema
  .regex(/^https:\/\/[^\s/?#]+[^\s?#]*$/, 'must be an https:// URL')
  .transform((url) => url.replace(/\/+$/, ''));

export const httpsOriginSchema = httpsUrlSchema.pipe(
  z.string().regex(/^https:\/\/[^/]+$/, 'must have no path'),
);

/**
 * Validates named settings, and throws one error that names each missing or invalid one. An empty
 * value counts as missing. The error never contains a value, since some are secrets.
 */
export function parseSettings(schema, values) {
  const presentValues = Object.fromEntries(Object.entries(values).filter(([, value]) => value));
  const result = schema.safeParse(presentValues);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `${issue.path[0]} ${issue.message}`);
  throw new Error(`Invalid configuration: ${problems.join('; ')}. See .env.example.`);
}
