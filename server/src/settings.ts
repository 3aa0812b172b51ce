import { statSync } from 'node:fs';
import { z } from 'zod';

const MIN_AUTH_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;

const requiredText = z.string('is required');

function isDirectory(directory: string): boolean {
  return statSync(directory, { throwIfNoEntry: false })?.isDirectory() ?? false;
}

const settingsSchema = z.object({
  DATABASE_URL: requiredText.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SMTP_URL: requiredText.regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: requiredText.includes('@', 'must contain an email address'),
  AUTH_SECRET: requiredText.min(
    MIN_AUTH_SECRET_LENGTH,
    `must have at least ${MIN_AUTH_SECRET_LENGTH} characters`,
  ),
  MEDIA_DIRECTORY: requiredText.refine(isDirectory, 'must be an existing directory'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(`must be an integer from 0 to ${MAX_PORT}`).int().min(0).max(MAX_PORT).default(3000),
  TRUSTED_PROXIES: z.string().optional(),
  CORS_ORIGIN: z.string().optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error that names each missing or invalid variable. An empty variable counts as missing. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = settingsSchema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  throw new Error(result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`).join('; '));
}
