import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on a free loopback port that delivers every email to `inbox`. */
export async function startSmtpServer(inbox) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      const { subject, text } = await simpleParser(stream);
      inbox.addMessage({
        channel: 'Email',
        to: session.envelope.rcptTo[0].address,
        subject,
        text,
      });
      callback();
    },
  });
  const server = smtpServer.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `smtp://127.0.0.1:${server.address().port}`,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
