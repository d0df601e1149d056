import type { Messages } from '../languages';

export const billing = {} satisfies Messages;
