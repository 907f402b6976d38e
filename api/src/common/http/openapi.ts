import { join } from 'node:path';
import { SetMetadata, type INestApplication } from '@nestjs/common';
import { Router, static as serveFiles, type RequestHandler } from 'express';

/** Written by the build, from the controllers and the types that they return. */
export const DOCS_DIR = join(__dirname, '../../../data/docs');

export const PRODUCES = Symbol('produces');

/** The route answers with a file of one of these types. A path that ends in `.csv` need not say so. */
export const Produces = (...types: string[]): MethodDecorator => SetMetadata(PRODUCES, types);

const send =
  (name: string): RequestHandler =>
  (_request, response) =>
    response.sendFile(name, { root: DOCS_DIR });

export function serveOpenApi(app: INestApplication): void {
  app.use('/api/docs-json', Router().get('/', send('openapi.json')));
  app.use('/api/docs', Router().get('/', send('index.html')), serveFiles(DOCS_DIR));
}
