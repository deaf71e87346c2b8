import { makePhoto } from '../server/photos';
import { ACCOUNT_ROUTES } from './account-routes';
import { PLANNER_ROUTES } from './planner-routes';
import { WORK_ROUTES } from './work-routes';

/**
 * A valid request for every route, and the callers who are `allowed` to make it. `id` names the record in the
 * address. `body` and `query` are built from the family's records and the caller.
 */
export const ROUTES = { ...ACCOUNT_ROUTES, ...WORK_ROUTES, ...PLANNER_ROUTES };

export function validRequest(route, home, caller) {
  const { id, body, query } = ROUTES[route];
  const params = {
    ...(id && { id: home[id].id }),
    ...(route.includes(':weekOf') && { weekOf: home.job.weekOf }),
  };
  return { params, query: query?.(home), body: body?.(home, caller) };
}

/** The request without a body, and not yet sent. */
export function openRequest(route, caller, { params, query = {} }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_match, name) => params[name]);
  return caller[method.toLowerCase()](path).query(query);
}

export async function send(route, caller, request) {
  if (ROUTES[route].isUpload) return caller.upload(await makePhoto());
  return openRequest(route, caller, request).send(request.body);
}
