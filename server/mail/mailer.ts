import { createTransport } from 'nodemailer';
import type { Config } from '../config';

// Shutdown waits for mail in flight, and nodemailer's own time-outs run to ten minutes.
const TIME_OUTS = { dnsTimeout: 10_000, connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

export const createMailer = ({ SMTP_URL, MAIL_FROM }: Config) =>
  createTransport(
    { url: SMTP_URL, ...TIME_OUTS, disableFileAccess: true, disableUrlAccess: true },
    { from: MAIL_FROM },
  );

export type Mailer = ReturnType<typeof createMailer>;
