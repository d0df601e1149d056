import type { Messages } from '../languages';

export const scan = {} satisfies Messages;
