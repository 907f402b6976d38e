import { promisify } from 'node:util';
import { SetMetadata } from '@nestjs/common';
import { LIMITS, megabytes } from '@rigyard/core';
import { json, type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';
import { ApiError, invalid } from '../api-error';

export interface UploadRule {
  /** For "The limit for … is 25 MB." */
  noun: string;
  maxBytes: number;
}

export const UPLOAD = Symbol('upload');

/** The route takes one multipart `file`, which `@UploadedFile()` then always holds. */
export const Upload = (rule: UploadRule): MethodDecorator => SetMetadata(UPLOAD, rule);

const JSON_BODY: UploadRule = { noun: 'a request', maxBytes: LIMITS.jsonBytes };
const MULTIPART_FRAMING_BYTES = 16 * 1024;

// Whatever its declared type, so that a body is never silently ignored.
const parseJson = promisify(json({ limit: LIMITS.jsonBytes, type: () => true }));

const tooLarge = ({ noun, maxBytes }: UploadRule): ApiError =>
  new ApiError('too_large', `The limit for ${noun} is ${megabytes(maxBytes)}.`);

export async function readJson(request: Request, response: Response): Promise<void> {
  await parseJson(request, response).catch((error: { status?: number }) => {
    throw error.status === 413
      ? tooLarge(JSON_BODY)
      : new ApiError('invalid', 'The request is not valid JSON.');
  });
  request.body ??= {};
}

export async function readUpload(
  request: Request,
  response: Response,
  rule: UploadRule,
): Promise<void> {
  if (Number(request.headers['content-length']) > rule.maxBytes + MULTIPART_FRAMING_BYTES) {
    throw tooLarge(rule);
  }
  const noFile = (): ApiError =>
    invalid({ file: 'Send one file, in a multipart field named "file".' });
  // The parser refuses a file that reaches its limit, and ours is the largest allowed.
  const limits = { fileSize: rule.maxBytes + 1, files: 1, fields: 0 };
  await promisify(multer({ limits }).single('file'))(request, response).catch((error: unknown) => {
    throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? tooLarge(rule)
      : noFile();
  });
  if (!request.file) throw noFile();
  if (request.file.size > rule.maxBytes) throw tooLarge(rule);
}
