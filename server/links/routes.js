import { hasWebBuild } from '../http/webBuild.js';
import { brokenLinkPage, linkPage, PAGE_POLICY } from './page.js';

const CODE = /^[a-z0-9]{1,20}$/i;

export async function linkRoutes(app) {
  const options = { config: { public: true }, schema: { hide: true } };
  const send = (reply, html) =>
    reply.type('text/html; charset=utf-8').header('content-security-policy', PAGE_POLICY).send(html);

  app.get('/link/sign-in', options, (request, reply) => send(reply, linkPage('sign-in', '', hasWebBuild(app.config))));

  for (const kind of ['invite', 'share']) {
    app.get(`/link/${kind}/:code`, options, ({ params: { code } }, reply) =>
      CODE.test(code)
        ? send(reply, linkPage(kind, code.toUpperCase(), hasWebBuild(app.config)))
        : send(reply.code(404), brokenLinkPage()),
    );
  }
}
