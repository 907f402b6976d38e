import { Injectable, type ArgumentMetadata, type PipeTransform } from '@nestjs/common';
import { checkModel, fieldsOf, type Model } from '@rigyard/core';
import { invalid } from '../api-error';
import { fromText } from '../from-text';

/** Checks every `@Body()` and `@Query()` against its model in `core`. */
@Injectable()
export class ModelPipe implements PipeTransform {
  transform(value: unknown, { type, metatype }: ArgumentMetadata): unknown {
    if (type !== 'body' && type !== 'query') return value;
    const model = metatype as Model | undefined;
    if (!model || fieldsOf(model).size === 0) {
      throw new TypeError(`A ${type} needs a request model, imported as a value`);
    }
    const checked = checkModel(model, type === 'query' ? fromText(model, value as object) : value);
    if (!checked.ok) throw invalid(checked.fields);
    return checked.value;
  }
}
