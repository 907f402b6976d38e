// Writes the API's OpenAPI document, and a page that shows it. As the build does this, the
// installed server needs neither the compiler nor Swagger's packages, which report their installs.
import 'reflect-metadata';
import { copyFileSync, cpSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Type } from '@nestjs/common';
import { ModulesContainer, NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { prefixRoutes } from '../../api/src/app';
import { AppModule } from '../../api/src/app.module';
import { DOCS_DIR } from '../../api/src/common/http/openapi';
import type { Surroundings } from '../../api/src/common/platform.module';
import { describeRoute } from './describe-route';
import { ReturnTypes } from './return-types';

const ABOUT = new DocumentBuilder()
  .setTitle('Rigyard')
  .setVersion('1')
  .setDescription(
    'Money is a whole number of minor units. A list is { items, nextCursor }. ' +
      'An error is { code, message, fields? }. Any signed-in write takes an Idempotency-Key header. ' +
      'A repeat gets the first answer with Idempotent-Replayed: true, or 204 once that answer is no longer kept. ' +
      'An If-Shown header (total=71500, state=sent) has a write refused if its record has changed. ' +
      'A later release may add fields to an answer.',
  )
  .addBearerAuth()
  .build();

function describeController(controller: Type, types: ReturnTypes): void {
  for (const name of Object.getOwnPropertyNames(controller.prototype)) {
    try {
      describeRoute(controller, name, types);
    } catch (error) {
      console.error(
        `Cannot describe ${controller.name}.${name}. ${(error as Error).message}`,
        "Return a type from core, or mark a route that sends a file with @Produces('its/type').",
      );
      process.exitCode = 1;
    }
  }
}

async function build(): Promise<void> {
  // A preview makes no service, so it needs no database.
  const app = await NestFactory.create(AppModule.around({} as Surroundings), {
    preview: true,
    logger: ['error'],
  });
  prefixRoutes(app);
  const types = new ReturnTypes();
  for (const { controllers } of app.get(ModulesContainer).values())
    for (const { metatype } of controllers.values()) describeController(metatype as Type, types);

  const components = { ...ABOUT.components, schemas: types.schemas.components };
  const document = SwaggerModule.createDocument(app, ABOUT);
  Object.assign(components.schemas, document.components?.schemas);

  cpSync(join(__dirname, 'page'), DOCS_DIR, { recursive: true });
  for (const name of ['swagger-ui-bundle.js', 'swagger-ui.css', 'LICENSE', 'NOTICE'])
    copyFileSync(require.resolve(`swagger-ui-dist/${name}`), join(DOCS_DIR, name));
  writeFileSync(join(DOCS_DIR, 'openapi.json'), JSON.stringify({ ...document, components }));
}

void build();
