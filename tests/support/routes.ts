import { readdirSync } from 'node:fs';

export type RouteParams = Record<'profileId' | 'projectId' | 'requestId' | 'plateId' | 'jobId', string>;

/** Every route in app/, such as "/project/[projectId]/plan", so that a new one is tested without being listed. */
export const ROUTE_PATTERNS = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.tsx') && !/_layout|\+not-found/.test(path))
  .map((path) => `/${path.replaceAll('\\', '/').replace(/\(tabs\)\/|\/?index\.tsx$|\.tsx$/g, '')}`)
  .sort();

export const MISSING_PARAMS: RouteParams = {
  profileId: 'missing',
  projectId: 'missing',
  requestId: 'missing',
  plateId: 'missing',
  jobId: 'missing',
};

export function fillRoute(pattern: string, params: RouteParams) {
  return pattern.replace(/\[(\w+)\]/g, (_, name) => params[name]);
}

/** Picks records that give each route something to show, from the rows of the sample workshop. */
export function getSampleParams({ cuttingPlan, request, plate }): RouteParams {
  return {
    ...MISSING_PARAMS,
    profileId: 'en-rhs-60x40x3-cf',
    projectId: cuttingPlan[0].projectId,
    requestId: request.find(({ kind }) => kind === 'order').id,
    plateId: plate[0].id,
  };
}
