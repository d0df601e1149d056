import type { Messages } from '../languages';

export const tools = {} satisfies Messages;
