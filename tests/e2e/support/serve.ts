import { startAppServer } from './appServer';

startAppServer();
