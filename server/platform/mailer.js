import nodemailer from 'nodemailer';

// Inside the app's own 15-second wait.
const TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

/** `send({ to, subject, text, link })`. Local mode prints the link, and mails it too if it can. */
export function createMailer({ local, smtpUrl, mailFrom }) {
  const transport = smtpUrl && nodemailer.createTransport({ url: smtpUrl, ...TIMEOUTS });
  return {
    async send({ link, ...mail }) {
      if (local) console.log(`Sign-in link for ${mail.to}: ${link}`);
      await transport?.sendMail({ from: mailFrom, ...mail });
    },
  };
}
