import { createServer } from 'node:http';
import sirv from 'sirv';
import { handlePdfRequest } from '../../../dev/pdfEndpoint';
import { APP_PORT } from './environment';

/** Serves the output of `npm run export:web`. */
export function startAppServer() {
  // `ignores: false` lets a route with a dot in it, such as a profile id, fall back to index.html.
  const serveFiles = sirv('dev/dist', { single: true, ignores: false, dev: true });
  const server = createServer((request, response) =>
    handlePdfRequest(request, response, () => serveFiles(request, response)),
  );
  return server.listen(APP_PORT, '127.0.0.1');
}
