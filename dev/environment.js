import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

const port = process.env.PORT ?? '3000';

/** The server's variables for development. Values in `process.env` take precedence. */
export const DEVELOPMENT_ENVIRONMENT = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/dandali_dev',
  AUTH_SECRET: 'development-only-secret-0123456789abcdef',
  PORT: port,
  PUBLIC_URL: `http://localhost:${port}`,
  MAIL_FROM: 'Dandali <hello@dandali.example>',
  SUPPORT_EMAIL: 'support@dandali.example',
  // Calls on loopback need no STUN server.
  STUN_URL: 'none',
  MEDIA_DIRECTORY: path.join(PROJECT_DIRECTORY, '.data/media'),
  LOG_LEVEL: 'warn',
  ...process.env,
};
