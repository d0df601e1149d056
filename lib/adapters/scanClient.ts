import { SCAN_PATH, scanResponseSchema } from '../scan/contract';
import type { ScanService } from '../scan/services';

const DEFAULT_RETRY_AFTER_S = 2;

function waitForRetry(response: Response): Promise<void> {
  const delayS = Number(response.headers.get('retry-after')) || DEFAULT_RETRY_AFTER_S;
  return new Promise((resolve) => setTimeout(resolve, delayS * 1000));
}

/** The HTTP client of `POST /scan`. */
export function createScanClient(serverUrl: string): ScanService {
  const endpointUrl = serverUrl.replace(/\/$/, '') + SCAN_PATH;
  return {
    async scan(request, signal) {
      const body = JSON.stringify(request);
      const headers = { 'content-type': 'application/json' };
      // `signal` ends the loop: fetch rejects once it is aborted.
      for (;;) {
        const httpResponse = await fetch(endpointUrl, { method: 'POST', headers, body, signal });
        const response = scanResponseSchema.parse(await httpResponse.json());
        if (response.status !== 'processing') return response;
        await waitForRetry(httpResponse);
      }
    },
  };
}
