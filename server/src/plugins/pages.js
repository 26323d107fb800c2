import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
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

// @fastify/view would reconfigure Eta for each page, which clears its cache of compiled templates.
const eta = new Eta({ views: VIEW_DIRECTORY, cache: true, rmWhitespace: true });

/** Renders `template` of server/views. It receives `data`, `language` and the translation function `t`. */
export async function renderPage(reply, template, data) {
  const language = getRequestLanguage(reply.request);
  reply.header('content-security-policy', CONTENT_SECURITY_POLICY);
  reply.header('content-language', language);
  reply.header('vary', 'accept-language');
  reply.type('text/html; charset=utf-8');
  return eta.render(template, {
    styles: STYLES,
    language,
    t: getTranslator(language),
    ...data,
  });
}

export default fastifyPlugin(async function registerPages(app) {
  app.get('/logo.svg', PAGE_ROUTE_OPTIONS, (request, reply) =>
    reply
      .type('image/svg+xml')
      .header('cache-control', 'public, max-age=604800')
      .send(LOGO_SVG),
  );
});
