import { RequestMethod, type Type } from '@nestjs/common';
import {
  HTTP_CODE_METADATA,
  METHOD_METADATA,
  PATH_METADATA,
  ROUTE_ARGS_METADATA,
} from '@nestjs/common/constants';
import { RouteParamtypes } from '@nestjs/common/enums/route-paramtypes.enum';
import {
  ApiBearerAuth,
  ApiBody,
  ApiConsumes,
  ApiHeader,
  ApiParam,
  ApiProperty,
  ApiResponse,
  type ApiPropertyOptions,
  type ApiResponseOptions,
} from '@nestjs/swagger';
import { fieldsOf, type Model } from '@rigyard/core';
import { ACCESS, type AccessRule } from '../../api/src/common/access/access';
import { PRODUCES } from '../../api/src/common/http/openapi';
import { UPLOAD, type UploadRules } from '../../api/src/common/http/uploads';
import type { ReturnTypes } from './return-types';

const FILE = { type: 'string', format: 'binary' };

function describeModel(model: Model): void {
  for (const [name, { schema, optional, nullable, model: nested }] of fieldsOf(model)) {
    if (nested) describeModel(nested);
    const type = nested ? { type: nested, isArray: schema.type === 'array' } : {};
    const options = { ...schema, ...type, required: !optional, nullable } as ApiPropertyOptions;
    ApiProperty(options)(model.prototype as object, name);
  }
}

function bodyOf(controller: Type, name: string): Model | undefined {
  const [, parameter] =
    Object.entries<{ index: number }>(
      Reflect.getMetadata(ROUTE_ARGS_METADATA, controller, name) ?? {},
    ).find(([key]) => key.startsWith(`${RouteParamtypes.BODY}:`)) ?? [];
  return (
    parameter &&
    Reflect.getMetadata('design:paramtypes', controller.prototype, name)[parameter.index]
  );
}

function answersOf(controller: Type, name: string, types: ReturnTypes): ApiResponseOptions[] {
  const about = <Value>(key: string | symbol): Value | undefined =>
    Reflect.getMetadata(key, controller.prototype[name]);
  const verb = about<RequestMethod>(METHOD_METADATA);
  const status = about<number>(HTTP_CODE_METADATA) ?? (verb === RequestMethod.POST ? 201 : 200);

  const isCsv = about<string>(PATH_METADATA)?.endsWith('.csv');
  const fileTypes = about<string[]>(PRODUCES) ?? (isCsv ? ['text/csv'] : undefined);
  if (fileTypes) {
    const content = Object.fromEntries(fileTypes.map((type) => [type, { schema: FILE }]));
    return [{ status, description: 'The file', content }];
  }

  const { schema, mayBeEmpty } = types.of(controller.name, name);
  if (mayBeEmpty && verb === RequestMethod.GET) throw new Error('A GET must answer something.');
  return [
    ...(schema ? [{ status, description: 'Done', schema }] : []),
    ...(mayBeEmpty ? [{ status: 204, description: 'Done' }] : []),
  ];
}

/** Tells Nest's describer what the route's own guards, checks and types declare. */
export function describeRoute(controller: Type, name: string, types: ReturnTypes): void {
  const { prototype } = controller;
  const method = Object.getOwnPropertyDescriptor(prototype, name);
  const rule: AccessRule | undefined = method?.value && Reflect.getMetadata(ACCESS, method.value);
  if (!method || !rule) return;
  const add = (decorator: MethodDecorator): unknown => decorator(prototype, name, method);

  if (rule.kind !== 'public') {
    add(ApiBearerAuth());
    if (Reflect.getMetadata(METHOD_METADATA, method.value) !== RequestMethod.GET)
      add(ApiHeader({ name: 'Idempotency-Key', required: false }));
  }
  const upload = Reflect.getMetadata(UPLOAD, method.value) as UploadRules | undefined;
  const body = bodyOf(controller, name);
  if (upload) {
    const fields = upload.fields ? [...fieldsOf(upload.fields)] : [];
    const required = ['file', ...fields.flatMap(([field, rule]) => (rule.optional ? [] : field))];
    const texts = Object.fromEntries(fields.map(([field, rule]) => [field, rule.schema]));
    add(ApiConsumes('multipart/form-data'));
    add(ApiBody({ schema: { type: 'object', required, properties: { file: FILE, ...texts } } }));
  } else if (body) {
    const required = [...fieldsOf(body).values()].some(({ optional }) => !optional);
    add(ApiBody({ type: body, required }));
  }
  // Nest would miss an id that only the guard reads.
  const path = [controller, method.value].map((part) => Reflect.getMetadata(PATH_METADATA, part));
  for (const parameter of path.join('/').match(/(?<=:)\w+/g) ?? [])
    add(ApiParam({ name: parameter, type: String }));
  (Reflect.getMetadata('design:paramtypes', prototype, name) as Model[]).forEach(describeModel);

  for (const answer of answersOf(controller, name, types)) add(ApiResponse(answer));
  add(ApiResponse({ status: 'default', description: 'Refused', schema: types.error }));
}
