import { z } from 'zod';

export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MINUTES = 10;
export const CODE_RESEND_INTERVAL_SECONDS = 60;

/** The longest address that fits an SMTP path (RFC 5321, section 4.5.3.1.3). */
const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

export const codeSchema = z.string().regex(/^\d+$/).length(CODE_LENGTH);

export const challengeRequestSchema = z.object({
  email: emailSchema,
  /** An absent or unsupported language selects English. */
  language: z.string().default('en').catch('en'),
});

export type ChallengeRequest = z.infer<typeof challengeRequestSchema>;

export const challengeResponseSchema = z.object({ challengeId: z.uuid() });

export const sessionRequestSchema = z.object({ challengeId: z.uuid(), code: codeSchema });

export type SessionRequest = z.infer<typeof sessionRequestSchema>;

export const sessionResponseSchema = z.object({ token: z.string().min(1) });
