import type { Messages } from '../languages';

export const plates = {} satisfies Messages;
