import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import view from '@fastify/view';
import { Eta } from 'eta';
import fastifyPlugin from 'fastify-plugin';
import { getRequestLanguage, getTranslator } from '../lib/translation.js';

export const VIEW_DIRECTORY = fileURLToPath(
  new URL('../../views', import.meta.url),
);

export const PAGE_ROUTE_OPTIONS = {
  config: { isPublic: true },
  schema: { hide: true },
};

function readViewFile(fileName) {
  return readFileSync(path.join(VIEW_DIRECTORY, fileName), 'utf8');
}

// The stylesheet is inlined, so that a page renders after one round trip.
const STYLES = readViewFile('styles.css').replace(/\s+/g, ' ');
const LOGO_SVG = readViewFile('logo.svg');

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "img-src 'self' data:",
  `style-src 'sha256-${createHash('sha256').update(STYLES).digest('base64')}'`,
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Renders `template` of server/views. It receives `data`, `language` and the translation function `t`. */
export function renderPage(reply, template, data) {
  const language = getRequestLanguage(reply.request);
  reply.header('content-security-policy', CONTENT_SECURITY_POLICY);
  reply.header('content-language', language);
  reply.header('vary', 'accept-language');
  return reply.viewAsync(template, {
    ...data,
    language,
    t: getTranslator(language),
  });
}

export default fastifyPlugin(async function registerPages(app) {
  await app.register(view, {
    engine: { eta: new Eta({ rmWhitespace: true }) },
    root: VIEW_DIRECTORY,
    // Caches compiled templates whatever NODE_ENV is.
    production: true,
    defaultContext: { styles: STYLES },
  });

  app.get('/logo.svg', PAGE_ROUTE_OPTIONS, (request, reply) =>
    reply
      .type('image/svg+xml')
      .header('cache-control', 'public, max-age=604800')
      .send(LOGO_SVG),
  );
});
