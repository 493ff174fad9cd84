import { startTestApp } from './app.js';

/** A test app, and every route that it registered, each with a `name` such as 'GET /me'. */
export async function startWithRoutes(options) {
  const registered = [];
  const beforeRoutes = (app) => app.addHook('onRoute', (route) => registered.push(route));
  const api = await startTestApp({ ...options, beforeRoutes });
  const routes = registered
    .flatMap((route) => [route.method].flat().map((method) => ({ ...route, method, name: `${method} ${route.url}` })))
    .filter(({ method }) => method !== 'HEAD');
  return { api, routes };
}

export const fill = (url, value) => url.replace(/:\w+|\*/g, () => value);
