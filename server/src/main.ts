import { createSmtpMailer } from './auth/mailer';
import { createServer } from './create-server';
import { exitOnStartupError, listenUntilSignal } from './process-lifecycle';
import { readSettings } from './settings';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const server = await createServer({
    databaseUrl: settings.DATABASE_URL,
    authSecret: settings.AUTH_SECRET,
    mediaDirectory: settings.MEDIA_DIRECTORY,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    trustedProxies: settings.TRUSTED_PROXIES,
    corsOrigin: settings.CORS_ORIGIN,
  });
  await listenUntilSignal(server, { host: settings.HOST, port: settings.PORT });
}

main().catch(exitOnStartupError);
