import * as common from './common';
import * as library from './library';
import * as projects from './projects';
import * as settings from './settings';

/** Each export of a message file is a group; a key is "group.message". */
export const MESSAGES = { ...common, ...library, ...projects, ...settings };
