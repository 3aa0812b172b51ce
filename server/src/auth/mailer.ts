import { CODE_LIFETIME_MINUTES, type ChallengeRequest } from '@remembrance/api/sign-in';
import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

export type CodeMail = ChallengeRequest & { code: string };

export interface Mailer {
  sendCode(mail: CodeMail): Promise<void>;
}

const MAIL_TEXTS = {
  en: {
    direction: 'ltr',
    subject: 'Your Remembrance sign-in code',
    introduction: 'Enter this code in Remembrance to reach your backup:',
    notice: `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Share it with no one. If you did not ask for it, ignore this email.`,
  },
  ar: {
    direction: 'rtl',
    subject: 'رمز الدخول إلى تطبيق ذِكر',
    introduction: 'أدخل هذا الرمز في تطبيق ذِكر للوصول إلى نسختك الاحتياطية:',
    notice: `الرمز صالح لمرة واحدة خلال ${CODE_LIFETIME_MINUTES} دقائق، فلا تشاركه مع أحد. وإن لم تطلبه فتجاهل هذه الرسالة.`,
  },
};

function renderHtml({ language, code }: CodeMail): string {
  const { direction, introduction, notice } = MAIL_TEXTS[language];
  return `<div lang="${language}" dir="${direction}" style="max-width:420px;margin:auto;padding:32px;border-radius:20px;background:#FAF6EE;color:#18241F;font:16px/1.6 sans-serif;text-align:center">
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
      const { subject, introduction, notice } = MAIL_TEXTS[mail.language];
      await transport.sendMail({
        from: senderAddress,
        to: mail.email,
        subject,
        text: [introduction, mail.code, notice].join('\n\n'),
        html: renderHtml(mail),
        textEncoding: 'quoted-printable',
        headers: { 'Content-Language': mail.language, 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}
