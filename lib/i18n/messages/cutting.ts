import type { Messages } from '../languages';

export const cutting = {} satisfies Messages;
