import { normalizeIP } from '@fastify/rate-limit';
import { challengeRequestSchema, sessionRequestSchema } from '@remembrance/api/sign-in';
import type { FastifyInstance } from 'fastify';

import type { Database } from '../database/database';
import { ApiError } from '../http/api-error';
import type { ValibotTypeProvider } from '../http/validation';
import { createChallenge, deleteChallenge, verifyChallenge } from './challenges';
import { limitRequestsPerIp } from './ip-rate-limit';
import type { Mailer } from './mailer';
import { createSession } from './sessions';

interface SignInOptions {
  database: Database;
  authSecret: string;
  mailer: Mailer;
}

export async function registerSignInRoutes(
  scope: FastifyInstance,
  { database, authSecret, mailer }: SignInOptions,
): Promise<void> {
  await limitRequestsPerIp(scope, database, authSecret);
  const routes = scope.withTypeProvider<ValibotTypeProvider>();

  routes.post(
    '/v1/sign-in-challenges',
    { schema: { body: challengeRequestSchema } },
    async (request, reply) => {
      const { challengeId, code } = await createChallenge(
        database,
        authSecret,
        request.body.email,
        normalizeIP(request.ip),
      );
      try {
        await mailer.sendCode({ ...request.body, code });
      } catch (error) {
        // The message of an SMTP error can quote the recipient.
        request.log.error({ errorCode: (error as NodeJS.ErrnoException).code }, 'Mail delivery failed');
        await deleteChallenge(database, challengeId);
        throw new ApiError('mailUnavailable', 'The SMTP server did not accept the message');
      }
      return reply.status(202).send({ challengeId });
    },
  );

  routes.post('/v1/sessions', { schema: { body: sessionRequestSchema } }, async (request, reply) => {
    const emailHmac = await verifyChallenge(database, authSecret, request.body);
    return reply.status(201).send({ token: await createSession(database, emailHmac) });
  });
}
