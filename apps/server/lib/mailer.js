import { createTransport } from 'nodemailer';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** Returns a mailer with `sendMail({ to, subject, text })`. Mail leaves this host only over TLS. */
export function createMailer({ smtpUrl, senderAddress }) {
  return createTransport(
    { url: smtpUrl, requireTLS: !LOOPBACK_HOSTS.includes(new URL(smtpUrl).hostname) },
    { from: { name: 'Pipit', address: senderAddress } },
  );
}
