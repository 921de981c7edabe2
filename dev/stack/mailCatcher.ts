import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { CaughtMail } from '../caughtMail';
import { LOOPBACK_HOST } from './ports';

export type MailCatcher = {
  /** Returns the messages received since start-up, newest first. */
  getMessages(): CaughtMail[];
  stop(): Promise<void>;
};

export async function startMailCatcher(port: number): Promise<MailCatcher> {
  const messages: CaughtMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        messages.unshift({
          id: messages.length + 1,
          to: session.envelope.rcptTo.map(recipient => recipient.address).join(', '),
          subject,
          text,
          html: html || '',
          links: text.match(/https?:\/\/\S+/g) ?? [],
        });
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', error => console.error(`Mail catcher: ${error.message}`));
  await once(smtpServer.listen(port, LOOPBACK_HOST), 'listening');

  return {
    getMessages: () => messages,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
