import { join } from 'node:path';
import { Router, type RequestHandler } from 'express';
import serveCompressed from 'express-static-gzip';

// The bundler puts a hash of the content in these files' names.
const HASHED = /[.-][0-9a-f]{32}[.@]/;

/** The service worker takes any page or file without this for a Wi-Fi portal's. */
export const markAsOurs: RequestHandler = (_request, response, next) => {
  response.setHeader('X-Rigyard', '1');
  next();
};

/** Serves the app's web build, with its page at every address that is not a file or the API. */
export function webApp(root: string): Router {
  const files = serveCompressed(root, {
    index: false,
    serveStatic: {
      cacheControl: false,
      setHeaders: (response, path) =>
        response.setHeader(
          'Cache-Control',
          HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    },
  });
  return Router().use(
    (request, _response, next) => next(request.path.startsWith('/api/') ? 'router' : undefined),
    files,
    (request, response, next) => {
      const isPage = ['GET', 'HEAD'].includes(request.method) && !/\.\w+$/.test(request.path);
      if (!isPage) return next();
      // Another release's page need not have a later date, so none is judged by its date.
      response
        .set('Cache-Control', 'no-cache')
        .sendFile(join(root, 'index.html'), { dotfiles: 'allow', lastModified: false });
    },
  );
}
