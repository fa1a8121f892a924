import { once } from "node:events";
import type { AddressInfo } from "node:net";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export type SignInMail = { email: string; code: string };

export type MailSink = {
  /** The value for the server's `SMTP_URL`. */
  smtpUrl: string;
  close: () => Promise<void>;
};

const HOST = "127.0.0.1";
const CODE_PATTERN = /\b\d{6}\b/;
/** The server pools its SMTP connections, so closing does not wait for them to end. */
const CLOSE_TIMEOUT_MS = 100;

/**
 * Starts an SMTP server on a free loopback port. It delivers nothing, and calls `onCode` for each
 * sign-in mail before accepting it, so the code is known when `POST /auth/request` returns.
 */
export async function startMailSink(onCode: (mail: SignInMail) => void): Promise<MailSink> {
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onData(stream, session, reply) {
      simpleParser(stream, (error, mail) => {
        const code = error ? undefined : mail.text?.match(CODE_PATTERN)?.[0];
        if (code === undefined) {
          reply(error ?? new Error("The mail's text holds no six-digit code"));
          return;
        }
        for (const recipient of session.envelope.rcptTo) onCode({ email: recipient.address, code });
        reply();
      });
    },
  });
  // Without a listener, a client's connection reset would end the process.
  server.on("error", (error) => console.warn(`Mail sink: ${error.message}`));

  const listener = server.listen(0, HOST);
  await once(listener, "listening");
  const { port } = listener.address() as AddressInfo;
  return {
    smtpUrl: `smtp://${HOST}:${port}`,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
