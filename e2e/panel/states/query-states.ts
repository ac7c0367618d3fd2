import { createSchoolLogin, type PanelState } from './panel-state';

const ADMIN_ROUTES = '/admin/**';

/** The loading, error and empty states of the page at `path`. */
export function buildQueryStates(path: string): PanelState[] {
  const name = path.replace('/', '-');
  return [
    {
      name: `${name}-loading`,
      path,
      isLoading: true,
      // A request stays pending when its handler neither continues nor fulfils it.
      interceptRequests: (page) => page.route(ADMIN_ROUTES, () => undefined),
    },
    {
      name: `${name}-error`,
      path,
      interceptRequests: (page) => page.route(ADMIN_ROUTES, (route) => route.abort()),
    },
    { name: `${name}-empty`, path, getEmail: createSchoolLogin() },
  ];
}
