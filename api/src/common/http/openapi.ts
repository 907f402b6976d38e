import type { INestApplication } from '@nestjs/common';
import { DiscoveryService } from '@nestjs/core';
import {
  ApiBearerAuth,
  ApiBody,
  ApiConsumes,
  ApiProperty,
  DocumentBuilder,
  SwaggerModule,
  type ApiPropertyOptions,
  type OpenAPIObject,
} from '@nestjs/swagger';
import { fieldsOf, type Model } from '@rigyard/core';
import { ACCESS, type AccessRule } from '../access/access';
import { UPLOAD } from './uploads';

const FILE_BODY = {
  schema: {
    type: 'object',
    required: ['file'],
    properties: { file: { type: 'string', format: 'binary' } },
  },
};

function describeModel(model: Model): void {
  for (const [name, { schema, optional, nullable, model: nested }] of fieldsOf(model)) {
    if (nested) describeModel(nested);
    const type = nested ? { type: nested, isArray: schema.type === 'array' } : {};
    const options = { ...schema, ...type, required: !optional, nullable } as ApiPropertyOptions;
    ApiProperty(options)(model.prototype as object, name);
  }
}

function describeRoute(controller: object, name: string, method: PropertyDescriptor): void {
  const handler = method.value as object;
  const rule = Reflect.getMetadata(ACCESS, handler) as AccessRule | undefined;
  if (!rule) return;
  if (rule.kind !== 'public') ApiBearerAuth()(controller, name, method);
  if (Reflect.hasMetadata(UPLOAD, handler)) {
    ApiConsumes('multipart/form-data')(controller, name, method);
    ApiBody(FILE_BODY)(controller, name, method);
  }
  (Reflect.getMetadata('design:paramtypes', controller, name) as Model[]).forEach(describeModel);
}

/** The description comes from the same declarations that guard and check each route. */
function describe(app: INestApplication): OpenAPIObject {
  for (const { instance } of app.get(DiscoveryService).getControllers()) {
    const controller = Object.getPrototypeOf(instance) as object;
    for (const [name, method] of Object.entries(Object.getOwnPropertyDescriptors(controller))) {
      describeRoute(controller, name, method);
    }
  }
  const about = new DocumentBuilder()
    .setTitle('Rigyard')
    .setVersion('1')
    .setDescription(
      'Money is a whole number of minor units. A list is { items, nextCursor }. ' +
        'An error is { code, message, fields? }. Any signed-in write takes an Idempotency-Key header.',
    )
    .addBearerAuth();
  return SwaggerModule.createDocument(app, about.build());
}

export function serveOpenApi(app: INestApplication): void {
  SwaggerModule.setup('api/docs', app, () => describe(app), { customSiteTitle: 'Rigyard API' });
}
