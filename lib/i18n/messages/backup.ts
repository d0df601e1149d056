import type { Messages } from '../languages';

export const backup = {} satisfies Messages;
