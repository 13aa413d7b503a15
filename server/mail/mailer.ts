import { createTransport } from 'nodemailer';
import type { Config } from '../config';

export const createMailer = ({ SMTP_URL, MAIL_FROM }: Config) =>
  createTransport(SMTP_URL, { from: MAIL_FROM, disableFileAccess: true, disableUrlAccess: true });

export type Mailer = ReturnType<typeof createMailer>;
