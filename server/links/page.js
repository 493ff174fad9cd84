// The page that a sign-in, invite or share link opens. Mail scanners fetch links, so it only offers buttons.
import { hash } from 'node:crypto';
import { LINK_SCHEME, linkPath } from '../../core/index.js';

const WORDING = {
  'sign-in': ['Sign in', 'This link works once. Choose where you would like to be signed in.'],
  invite: ['You are invited', 'A friend would like to build habits with you, and to cheer each other on.'],
  share: ['A routine for you', 'A friend shared a routine. Look it over, and keep a copy if you like it.'],
  broken: ['This link is incomplete', 'Open it again from the message that it came in, or ask for a new one.'],
};

// A sign-in token stays in the fragment, so only the browser can put it on the buttons.
const SCRIPT = `
const token = /^#token=([\\w-]+)$/.exec(location.hash)?.[1];
if (token) for (const link of document.links) link.href += token;
else document.querySelector('main').innerHTML = ${JSON.stringify(heading('broken'))};`;

const STYLE = `
* { box-sizing: border-box; margin: 0 }
body { min-height: 100dvh; display: grid; place-items: center; padding: 24px; background: #0B0B0E; color: #F5F5F7;
  font: 16px/1.5 Inter, system-ui, sans-serif }
main { width: 100%; max-width: 380px }
svg { display: block; margin-bottom: 32px }
small { display: block; color: #B0B5BD; font-size: 12px; font-weight: 700; letter-spacing: .12em; text-transform: uppercase }
h1 { margin: 8px 0 12px; font-size: 36px; font-weight: 800; letter-spacing: -.03em; line-height: 1.1; text-wrap: balance }
p { margin-bottom: 32px; text-wrap: pretty; color: #B0B5BD }
a, .code { display: block; margin-top: 12px; padding: 16px; border: 1px solid #2A2D35; border-radius: 16px;
  background: #15161A; color: inherit; font-weight: 700; text-align: center; text-decoration: none }
a:first-of-type { border-color: #34D860; background: #34D860; color: #0B0B0E }
a:active { opacity: .75 }
.code { margin: 0 0 24px; border-style: dashed; background: none }
code { font: 700 22px/1.6 ui-monospace, monospace; letter-spacing: .12em; overflow-wrap: anywhere; user-select: all }`;

export const PAGE_POLICY = `default-src 'none'; style-src 'unsafe-inline'; script-src 'sha256-${hash('sha256', SCRIPT, 'base64')}'; frame-ancestors 'none'`;

function heading(kind) {
  const [title, text] = WORDING[kind];
  return `<svg width="64" height="64" viewBox="0 0 64 64" fill="none" stroke-width="6" stroke-linecap="round" stroke-linejoin="round" aria-hidden="true">
<circle cx="32" cy="32" r="28" stroke="#2A2D35"/><path d="M32 4A28 28 0 1 1 4 32M22 33l7 7 13-15" stroke="#34D860"/></svg>
<small>Wellness Habit Builder</small><h1>${title}</h1><p>${text}</p>`;
}

const page = (kind, content = '') => `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex"><meta name="theme-color" content="#0B0B0E">
<title>${WORDING[kind][0]} · Wellness Habit Builder</title><style>${STYLE}</style></head>
<body><main>${heading(kind)}${content}</main></body></html>`;

export const brokenLinkPage = () => page('broken');

/** `code` must hold only letters and digits. */
export function linkPage(kind, code, withWebBuild) {
  const path = linkPath(kind, code);
  const parts = [
    code && `<div class="code"><small>Your code</small><code>${code}</code></div>`,
    `<a href="${LINK_SCHEME}://${path}">Open in the app</a>`,
    withWebBuild && `<a href="/?open=${path}">Continue in the browser</a>`,
    kind === 'sign-in' && `<script>${SCRIPT}</script>`,
  ];
  return page(kind, parts.filter(Boolean).join('\n'));
}
