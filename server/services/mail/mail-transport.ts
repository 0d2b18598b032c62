import { isLoopback, type Settings } from '../settings';

/** Plain text only, so that what users typed can never become markup. */
export interface Mail {
  to: string;
  subject: string;
  body: string;
}

export interface MailTransport {
  send(mail: Mail): Promise<void>;
  close(): void;
}

const SMTP_TIMEOUT_MS = 20_000;

const consoleTransport: MailTransport = {
  send: async ({ to, subject, body }) => {
    const shown = `--- Mail to ${to} (printed here because SMTP_URL is not set) ---\n${subject}\n\n${body}\n---`;
    // Users' text must not reach the terminal as control sequences.
    console.log(shown.replace(/(?!\n)\p{Cc}/gu, ' '));
  },
  close: () => {},
};

export async function openMailTransport({
  mail,
}: Settings): Promise<MailTransport> {
  if (!mail) {
    return consoleTransport;
  }
  const { createTransport } = await import('nodemailer');
  const smtp = createTransport({
    url: mail.smtpUrl,
    pool: true,
    // Sign-in codes cross no network in the clear.
    requireTLS: !isLoopback(new URL(mail.smtpUrl).hostname),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    send: async ({ to, subject, body }) => {
      await smtp.sendMail({
        from: mail.from,
        to: { name: '', address: to },
        subject,
        text: body,
      });
    },
    close: () => smtp.close(),
  };
}
