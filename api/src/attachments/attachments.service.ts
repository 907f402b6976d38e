import { randomUUID } from 'node:crypto';
import { open } from 'node:fs/promises';
import { extname } from 'node:path';
import { Injectable, StreamableFile } from '@nestjs/common';
import type { Response } from 'express';
import { ApiError, notFound, refusalAt } from '../common/api-error';
import { Clock } from '../common/clock';
import { Settings } from '../common/settings';
import type { Commit } from '../common/writes/staged';
import { Database } from '../database/database';
import { ATTACHMENT_KINDS, type Attachment, type Owner } from './attachment';
import { AttachmentJobs } from './attachment-jobs';
import { AttachmentsRepository } from './attachments.repository';
import { contentOf } from './content';
import { FileStore, ifMissing, newPaths } from './file-store';

export interface IncomingFile {
  businessId: string;
  owner: Owner;
  /** From `@UploadedFile()`. */
  uploadPath: string;
}

const MB = 1024 * 1024;

/**
 * A row is loose before its file is written and again once it is released, and only a loose row's
 * files are ever erased. So a crash leaves no litter, and a server started on the wrong database
 * cannot take a whole folder for unused.
 */
@Injectable()
export class AttachmentsService {
  constructor(
    private readonly attachments: AttachmentsRepository,
    private readonly files: FileStore,
    private readonly jobs: AttachmentJobs,
    private readonly db: Database,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  /** Stores an upload, then commits it together with `link`, which locks the owner and gives the answer. */
  async store<Answer>(
    { businessId, owner, uploadPath }: IncomingFile,
    commit: Commit,
    link: (attachment: Attachment) => Promise<Answer>,
  ): Promise<Answer> {
    // A business's uploads go one at a time, so this is still true when the file is stored.
    const used = await this.attachments.bytesOf(businessId);
    this.requireRoomFor(used + 1);
    const rules = ATTACHMENT_KINDS[owner.kind];
    const content = await contentOf(uploadPath, rules);
    const { mediaType } = content;
    const loose = { id: randomUUID(), mediaType, ...newPaths(mediaType, rules.isPublic) };
    await this.attachments.addLoose(businessId, owner, loose, this.clock.now());
    await this.files.write(loose, content);
    const measures = await this.files.measure(loose);
    try {
      this.requireRoomFor(used + measures.bytes);
      return await commit(async () => {
        await this.attachments.attach(loose.id, measures);
        return link({ ...loose, ...measures });
      });
    } catch (error) {
      // After any other failure the commit may have gone through, so the sweep decides.
      if (error instanceof ApiError) await this.jobs.erase([loose]);
      throw error;
    }
  }

  /**
   * For a route whose access rule has let the caller in to the owner; another owner's file is not
   * found. It is sent as a download named `name`, so no browser shows it as a page.
   */
  async download(
    owner: Owner,
    id: string,
    response: Response,
    { name, thumbnail = false }: { name: string; thumbnail?: boolean },
  ): Promise<StreamableFile> {
    const row = (await this.attachments.ofOwner(owner)).find((each) => each.id === id);
    const path = thumbnail ? row?.thumbnailPath : row?.path;
    const file = path && (await open(this.files.locate(path)).catch(ifMissing));
    if (!row || !path || !file) throw notFound('file');
    response
      .attachment(`${name.replace(/[\\/]/g, '-')}${extname(path)}`)
      .setHeader('Content-Security-Policy', "default-src 'none'; sandbox");
    const { size: length } = await file.stat();
    return new StreamableFile(file.createReadStream(), { type: row.mediaType, length });
  }

  /** Of the file as it is now. Undefined if it is gone. */
  async hashOnDisk(owner: Owner, id: string): Promise<string | undefined> {
    const row = (await this.attachments.ofOwner(owner)).find((each) => each.id === id);
    return row && (await this.files.measure(row).catch(ifMissing))?.sha256;
  }

  /** In a write's transaction: gives up the owner's files, or those chosen, to be erased after the commit. */
  async release(
    owner: Owner,
    isChosen: (file: Pick<Attachment, 'id' | 'path'>) => boolean = () => true,
  ): Promise<void> {
    const chosen = (await this.attachments.ofOwner(owner)).filter(isChosen);
    if (chosen.length === 0) return;
    await this.attachments.loosen(
      chosen.map(({ id }) => id),
      this.clock.now(),
    );
    this.db.afterCommit(() => this.jobs.erase(chosen));
  }

  // A 409, so that the repeat of an upload that took the last room still gets its first answer.
  private requireRoomFor(bytes: number): void {
    const quota = this.settings.STORAGE_QUOTA_MB;
    if (bytes <= quota * MB) return;
    throw refusalAt(
      'wrong_state',
      'file',
      `This business has used its ${quota.toLocaleString('en')} MB of storage. ` +
        'Remove some photos or documents, or ask whoever runs this server for more.',
    );
  }
}
