import { EventEmitter } from 'node:events';
import { SIGN_IN_CODE_LENGTH } from '@dandali/common/auth.js';

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** Collects the emails and text messages that the server sends. Emits `message` for each. */
export class Inbox extends EventEmitter {
  messages = [];

  addMessage({ channel, to, subject, text }) {
    const message = {
      channel,
      to,
      subject,
      text,
      code: text.match(CODE_PATTERN)?.[0],
      receivedAt: new Date(),
    };
    this.messages.push(message);
    this.emit('message', message);
  }

  getLatestCode(destination) {
    return this.messages.findLast(
      message => message.to === destination && message.code,
    )?.code;
  }
}
