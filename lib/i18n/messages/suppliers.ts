import type { Messages } from '../languages';

export const suppliers = {} satisfies Messages;
