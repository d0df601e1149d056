import type { Messages } from '../languages';

export const deliveries = {} satisfies Messages;
