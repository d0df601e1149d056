import type { Messages } from '../languages';

export const requests = {} satisfies Messages;
