import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface TestSmtp {
  /** `SMTP_URL` and `MAIL_FROM`. */
  environment: Record<string, string>;
  /** While set, every mail is turned away. */
  isDown: boolean;
  received: ParsedMail[];
  /** Waits for a mail to this address whose subject matches, and takes it. */
  next(address: string, subject: RegExp): Promise<ParsedMail>;
  close(): Promise<void>;
}

export async function startTestSmtp(): Promise<TestSmtp> {
  const received: ParsedMail[] = [];
  const arrivals = new EventEmitter();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: (_from, _session, answer) =>
      answer(smtp.isDown ? new Error('Try later') : null),
    onData: async (stream, _session, answer) => {
      arrivals.emit('mail', received.push(await simpleParser(stream)));
      answer();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.server.address() as AddressInfo;

  const smtp: TestSmtp = {
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${port}`,
      MAIL_FROM: 'Brightway <office@example.com>',
    },
    isDown: false,
    received,
    next: async (address, subject) => {
      for (;;) {
        const at = received.findIndex(
          mail =>
            [mail.to].flat()[0]?.text === address &&
            subject.test(mail.subject ?? ''),
        );
        if (at >= 0) {
          return received.splice(at, 1)[0] as ParsedMail;
        }
        await once(arrivals, 'mail');
      }
    },
    close: () => new Promise(resolve => server.close(resolve)),
  };
  return smtp;
}
