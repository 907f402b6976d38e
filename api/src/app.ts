import 'reflect-metadata';
import { join } from 'node:path';
import { ConsoleLogger, Logger, type INestApplication } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { LINK_PAGES } from '@rigyard/core';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { AppModule } from './app.module';
import { ExpressServer } from './common/http/express-server';
import { serveOpenApi } from './common/http/openapi';
import { keepRequestsShortLived } from './common/http/short-lived';
import { markAsOurs, webApp } from './common/http/web-app';
import type { Surroundings } from './common/platform.module';
import { LinkPages } from './links/link-pages';

const WEB_BUILD = join(__dirname, '../../mobile/dist/web');

const securityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // Picked photos are blobs until they are sent.
      'img-src': ["'self'", 'data:', 'blob:'],
      'connect-src': ["'self'", 'data:', 'blob:'],
      'font-src': ["'self'", 'data:'],
      'style-src': ["'self'", "'unsafe-inline'"],
      // A trial on the local network is plain HTTP.
      'upgrade-insecure-requests': null,
    },
  },
});

/** Answers hold people's money figures, which no cache should keep. Photos set their own rule. */
const noStore: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

export function prefixRoutes(app: INestApplication): void {
  app.setGlobalPrefix('api/v1');
}

/** The API and the web app, ready to listen. `front` runs before everything else. */
export async function createApp(
  surroundings: Surroundings,
  front?: RequestHandler,
): Promise<NestExpressApplication> {
  const { LOG_LEVEL, TRUSTED_PROXIES } = surroundings.settings;
  keepRequestsShortLived();
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.around(surroundings),
    new ExpressServer(),
    {
      // Bodies are read after the guard, since permission is judged first.
      bodyParser: false,
      abortOnError: false,
      logger: false,
    },
  );
  app.set('etag', false).set('trust proxy', TRUSTED_PROXIES).disable('x-powered-by');
  if (front) app.use(front);
  app.use(securityHeaders, markAsOurs);
  app.use(LINK_PAGES, noStore, app.get(LinkPages).router);
  app.use(webApp(WEB_BUILD), noStore);
  prefixRoutes(app);
  serveOpenApi(app);
  await app.init();
  // Only now, or Nest would list every route at each start.
  Logger.overrideLogger(new ConsoleLogger({ json: true, logLevels: [LOG_LEVEL] }));
  return app;
}
