import { CODE_LIFETIME_MINUTES, type ChallengeRequest } from '@remembrance/api/sign-in';
import { readdir, readFile } from 'node:fs/promises';
import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

export type CodeMail = ChallengeRequest & { code: string };

export interface Mailer {
  sendCode(mail: CodeMail): Promise<void>;
}

interface MailTexts {
  language: string;
  subject: string;
  introduction: string;
  notice: string;
}

const TEXT_DIRECTORY = new URL('../../mail/', import.meta.url);

/** A language without a file in TEXT_DIRECTORY selects English. */
async function readMailTexts(requestedLanguage: string): Promise<MailTexts> {
  const language = (await readdir(TEXT_DIRECTORY)).includes(`${requestedLanguage}.json`)
    ? requestedLanguage
    : 'en';
  const json = await readFile(new URL(`${language}.json`, TEXT_DIRECTORY), 'utf8');
  return { language, ...JSON.parse(json.replace('{{minutes}}', String(CODE_LIFETIME_MINUTES))) };
}

function renderHtml({ language, introduction, notice }: MailTexts, code: string): string {
  return `<div lang="${language}" dir="auto" style="max-width:420px;margin:auto;padding:32px;border-radius:20px;background:#FAF6EE;color:#18241F;font:16px/1.6 sans-serif;text-align:center">
<p>${introduction}</p>
<p dir="ltr" style="color:#0F5C4B;font-size:32px;font-weight:600;letter-spacing:4px">${code}</p>
<p style="color:#5C6862;font-size:14px">${notice}</p>
</div>`;
}

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendCode(mail) {
      const texts = await readMailTexts(mail.language);
      const { language, subject, introduction, notice } = texts;
      await transport.sendMail({
        from: senderAddress,
        to: mail.email,
        subject,
        text: [introduction, mail.code, notice].join('\n\n'),
        html: renderHtml(texts, mail.code),
        textEncoding: 'quoted-printable',
        headers: { 'Content-Language': language, 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}
