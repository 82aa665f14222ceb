import { createServer } from 'node:http';

import { buildSync } from 'esbuild';

import { startListening, type RunningServer } from '../backend/httpServer';

const REACT_FORM = '<form></form><script src="/reactForms.js"></script>';

const HTML_BY_PATH: Record<string, string> = {
  '/plain': '<input name="username" value="student"><input autocomplete="one-time-code">',
  '/controlled': REACT_FORM,
  '/boxes': REACT_FORM,
  '/framed': '<iframe src="/plain"></iframe>',
  '/sandboxed': '<iframe sandbox="allow-scripts" src="/plain"></iframe>',
  '/shadow': '<div><template shadowrootmode="open"><input name="otp"></template></div>',
  '/unlabelled': '<input name="first"><input name="second">',
  '/password': '<input type="password">',
  '/address': '<label>Postal code <input name="postal_code"></label>',
};

/** Serves one page for each kind of code field, and some that must not be filled. */
export function startSignInSite(): Promise<RunningServer> {
  const { outputFiles } = buildSync({
    entryPoints: ['dev/extension/reactForms.jsx'],
    bundle: true,
    minify: true,
    jsx: 'automatic',
    write: false,
  });
  const server = createServer(({ url = '' }, response) => {
    if (url === '/reactForms.js') {
      response.setHeader('Content-Type', 'text/javascript').end(outputFiles[0]?.text);
    } else {
      response
        .setHeader('Content-Type', 'text/html')
        .end(`<!doctype html>${HTML_BY_PATH[url] ?? ''}`);
    }
  });
  return startListening(server, {});
}
