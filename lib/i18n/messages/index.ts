import * as backup from './backup';
import * as billing from './billing';
import * as common from './common';
import * as cutting from './cutting';
import * as deliveries from './deliveries';
import * as library from './library';
import * as lists from './lists';
import * as plates from './plates';
import * as privacy from './privacy';
import * as projects from './projects';
import * as requests from './requests';
import * as scan from './scan';
import * as settings from './settings';
import * as sharing from './sharing';
import * as suppliers from './suppliers';
import * as tools from './tools';

/** Each export of a message file is a group; a key is "group.message". */
export const MESSAGES = {
  ...backup,
  ...billing,
  ...common,
  ...cutting,
  ...deliveries,
  ...library,
  ...lists,
  ...plates,
  ...privacy,
  ...projects,
  ...requests,
  ...scan,
  ...settings,
  ...sharing,
  ...suppliers,
  ...tools,
};
