import type { MessageKey, MessageValues } from './translate';

/** An expected failure, with the message that explains it to the user. */
export class UserError extends Error {
  readonly messageKey: MessageKey;
  readonly values?: MessageValues;

  constructor(messageKey: MessageKey, values?: MessageValues) {
    super(messageKey);
    this.name = 'UserError';
    this.messageKey = messageKey;
    this.values = values;
  }
}
