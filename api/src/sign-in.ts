import * as v from 'valibot';

export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MINUTES = 10;
export const CODE_RESEND_INTERVAL_SECONDS = 60;

/** The longest address that fits an SMTP path (RFC 5321, section 4.5.3.1.3). */
const MAX_EMAIL_LENGTH = 254;

/** Unlike `v.email`, it accepts an apostrophe (o'brien@) and consecutive hyphens (a Punycode domain). */
const EMAIL_PATTERN = /^([\w'+-]+\.)*[\w'+-]*[\w+-]@([a-z\d][a-z\d-]*\.)+[a-z]{2,}$/;

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(MAX_EMAIL_LENGTH),
  v.regex(EMAIL_PATTERN, 'Invalid email address'),
);

const challengeIdSchema = v.pipe(v.string(), v.uuid());

export const codeSchema = v.pipe(v.string(), v.digits(), v.length(CODE_LENGTH));

export const challengeRequestSchema = v.object({
  email: emailSchema,
  /** An absent or unsupported language selects English. */
  language: v.fallback(v.string(), 'en'),
});

export type ChallengeRequest = v.InferOutput<typeof challengeRequestSchema>;

export const challengeResponseSchema = v.object({ challengeId: challengeIdSchema });

export const sessionRequestSchema = v.object({ challengeId: challengeIdSchema, code: codeSchema });

export type SessionRequest = v.InferOutput<typeof sessionRequestSchema>;

export const sessionResponseSchema = v.object({ token: v.pipe(v.string(), v.nonEmpty()) });
