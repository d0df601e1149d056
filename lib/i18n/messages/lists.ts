import type { Messages } from '../languages';

export const lists = {} satisfies Messages;
