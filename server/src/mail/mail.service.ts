import { HttpStatus, Injectable, Logger } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { ApiException } from '../common/api.exception.js';
import { describeError } from '../common/describe-error.js';
import { AppConfig } from '../config/app-config.js';

/** Short enough that an SMTP outage is reported before the app's 15 s request timeout. */
const SMTP_TIMEOUT_MS = 6000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

@Injectable()
export class MailService {
  private readonly logger = new Logger(MailService.name);
  private readonly transporter: Transporter;

  constructor(config: AppConfig) {
    this.transporter = createTransport(
      {
        url: config.smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: config.mailFrom },
    );
  }

  async sendMail(mail: Mail): Promise<void> {
    try {
      await this.transporter.sendMail(mail);
    } catch (error) {
      this.logger.error(describeError(error));
      throw new ApiException(
        HttpStatus.SERVICE_UNAVAILABLE,
        'MAIL_UNAVAILABLE',
        'We couldn’t send the email. Try again in a moment.',
      );
    }
  }
}
