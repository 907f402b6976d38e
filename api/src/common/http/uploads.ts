import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { Injectable, SetMetadata, type OnModuleInit } from '@nestjs/common';
import { HOUR_MS, type Model } from '@rigyard/core';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { invalid, type ApiError } from '../api-error';
import { fromText } from '../from-text';
import { Jobs } from '../jobs';
import { Settings } from '../settings';
import { Allowance } from '../turns/fair-queue';
import { dropIfCallerLeft, sharerOf } from '../turns/turns';
import { tooLarge, type SizeLimit } from './body';

export const UPLOAD = Symbol('upload');

export interface UploadRules extends SizeLimit {
  /** The model of the text fields that come with the file, which `@Body()` then has. */
  fields?: Model;
}

/**
 * The route takes one multipart `file`, and must be `@Staged()`. `@UploadedFile()` has its `path`
 * until the handler ends. A business's uploads are handled one at a time.
 */
export const Upload = (rules: UploadRules): MethodDecorator => SetMetadata(UPLOAD, rules);

const MULTIPART_FRAMING_BYTES = 16 * 1024;
const TEXT_FIELDS = { fields: 20, fieldSize: 8 * 1024 };

const MB = 1024 * 1024;
/** Of the files that are arriving or waiting. A small one counts for more, which bounds their number. */
const WAITING_BYTES = { each: 256 * MB, all: 4096 * MB, leastAFile: 4 * MB };

const noFile = (): ApiError =>
  invalid({ file: 'Send one file, in a multipart field named "file".' });

/** Uploads go to disk as they arrive, so that many at once cost no memory. */
@Injectable()
export class Uploads implements OnModuleInit {
  private readonly folder: string;
  private readonly room = new Allowance('uploads', WAITING_BYTES);
  private readonly giveRoomBack = new WeakMap<Request, () => void>();

  constructor(
    settings: Settings,
    private readonly jobs: Jobs,
  ) {
    this.folder = join(settings.DATA_DIR, 'uploads');
  }

  async onModuleInit(): Promise<void> {
    await mkdir(this.folder, { recursive: true, mode: 0o700 });
    this.jobs.every('sweep-uploads', HOUR_MS, () => this.removeLeftByCrashes());
  }

  async receive(request: Request, response: Response, limit: UploadRules): Promise<void> {
    const bytes = Number(request.headers['content-length'] ?? limit.maxBytes);
    if (bytes > limit.maxBytes + MULTIPART_FRAMING_BYTES) throw tooLarge(limit);
    // The parser would wait for ever on a request that has already been broken off.
    dropIfCallerLeft(request);
    const counted = Math.max(bytes, WAITING_BYTES.leastAFile);
    this.giveRoomBack.set(request, this.room.take(sharerOf(request), counted));
    // The parser refuses a file that reaches its limit, and ours is the largest allowed.
    const limits = {
      fileSize: limit.maxBytes + 1,
      files: 1,
      ...(limit.fields ? TEXT_FIELDS : { fields: 0 }),
    };
    const parse = promisify(multer({ dest: this.folder, limits }).single('file'));
    await parse(request, response).catch((error: NodeJS.ErrnoException) => {
      if (error.syscall) throw error;
      throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
        ? tooLarge(limit)
        : noFile();
    });
    if (!request.file) throw noFile();
    if (request.file.size > limit.maxBytes) throw tooLarge(limit);
    if (limit.fields) request.body = fromText(limit.fields, request.body as object);
  }

  async discard(request: Request): Promise<void> {
    this.giveRoomBack.get(request)?.();
    if (request.file?.path) await rm(request.file.path, { force: true });
  }

  private async removeLeftByCrashes(): Promise<void> {
    for (const name of await readdir(this.folder)) {
      const path = join(this.folder, name);
      // An upload that is still under way may end at any moment.
      const found = await stat(path).catch(() => undefined);
      if (found && found.mtimeMs < Date.now() - HOUR_MS) await rm(path, { force: true });
    }
  }
}
