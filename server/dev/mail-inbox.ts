import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../src/mail/mail.service.js';

const MAX_MAIL_COUNT = 1000;

/** An SMTP server on a free loopback port that keeps what it receives. */
export class MailInbox {
  private mails: Mail[] = [];
  private readonly smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, callback) => {
      this.storeMail(stream).then(() => callback(), callback);
    },
  });

  constructor(private readonly onMail?: (mail: Mail) => void) {}

  /** Returns the value for `SMTP_URL`. */
  async listen(): Promise<string> {
    const server = this.smtpServer.listen(0, '127.0.0.1');
    await once(server, 'listening');
    return `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`;
  }

  close(): Promise<void> {
    return new Promise(resolve => this.smtpServer.close(resolve));
  }

  /** Newest first. Without `recipient`, lists everyone's mail. */
  listMail(recipient?: string): Mail[] {
    return this.mails.filter(
      mail => !recipient || mail.to === recipient.toLowerCase(),
    );
  }

  private async storeMail(stream: Readable): Promise<void> {
    const {
      to,
      subject = '',
      text = '',
    } = await PostalMime.parse(await buffer(stream));
    const mail = { to: to?.[0].address ?? '', subject, text };
    this.mails = [mail, ...this.mails].slice(0, MAX_MAIL_COUNT);
    this.onMail?.(mail);
  }
}
