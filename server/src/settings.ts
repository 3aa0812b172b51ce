import { statSync } from 'node:fs';
import * as v from 'valibot';

const MIN_AUTH_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;
const PORT_MESSAGE = `must be an integer from 0 to ${MAX_PORT}`;

function isDirectory(directory: string): boolean {
  return statSync(directory, { throwIfNoEntry: false })?.isDirectory() ?? false;
}

function isPort(port: number): boolean {
  return Number.isInteger(port) && port >= 0 && port <= MAX_PORT;
}

/** Every rule has its own message, because a default message can quote the value, which can be a secret. */
const settingsSchema = v.object(
  {
    DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'must start with postgres://')),
    SMTP_URL: v.pipe(v.string(), v.regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://')),
    MAIL_FROM: v.pipe(v.string(), v.includes('@', 'must contain an email address')),
    AUTH_SECRET: v.pipe(
      v.string(),
      v.minCodePoints(MIN_AUTH_SECRET_LENGTH, `must have at least ${MIN_AUTH_SECRET_LENGTH} characters`),
    ),
    MEDIA_DIRECTORY: v.pipe(v.string(), v.check(isDirectory, 'must be an existing directory')),
    HOST: v.optional(v.string(), '127.0.0.1'),
    PORT: v.optional(v.pipe(v.string(), v.toNumber(PORT_MESSAGE), v.check(isPort, PORT_MESSAGE)), '3000'),
    TRUSTED_PROXIES: v.optional(v.string()),
    CORS_ORIGIN: v.optional(v.string()),
  },
  'is required',
);

export type Settings = v.InferOutput<typeof settingsSchema>;

/** Throws an error that names each missing or invalid variable. An empty variable counts as missing. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const variables = Object.entries(environment).filter(([, value]) => value !== undefined && value !== '');
  const result = v.safeParse(settingsSchema, Object.fromEntries(variables));
  if (result.success) return result.output;
  throw new Error(result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`).join('; '));
}
