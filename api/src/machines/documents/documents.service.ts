import { Injectable, type OnModuleInit, type StreamableFile } from '@nestjs/common';
import {
  can,
  formatDay,
  MAX_DOCUMENTS,
  type AddDocumentRequest,
  type MachineDocument,
  type Page,
  type PageQuery,
  type UpdateDocumentRequest,
} from '@rigyard/core';
import type { Response } from 'express';
import type { Owner } from '../../attachments/attachment';
import { AttachmentsService } from '../../attachments/attachments.service';
import type { BusinessActor } from '../../common/access/actor';
import { invalid, notFound, notPermitted, wrongState } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Events } from '../../common/events';
import { pageOf, windowOf } from '../../common/paging';
import { requireAsShown } from '../../common/writes/shown';
import type { Commit } from '../../common/writes/staged';
import { MachineStateService } from '../machine-state.service';
import { MachineDeleting } from '../machine.events';
import { DocumentsRepository, type DocumentRow } from './documents.repository';

const filesOf = (machineId: string): Owner => ({ kind: 'machine_document', id: machineId });

const toDocument = ({ seq: _seq, seriesId: _series, ...row }: DocumentRow): MachineDocument => ({
  ...row,
  url: `/api/v1/documents/${row.id}/file`,
});

@Injectable()
export class DocumentsService implements OnModuleInit {
  constructor(
    private readonly documents: DocumentsRepository,
    private readonly attachments: AttachmentsService,
    private readonly state: MachineStateService,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.events.on(MachineDeleting, ({ machineId }) =>
      this.attachments.release(filesOf(machineId)),
    );
  }

  async page(
    actor: BusinessActor,
    machineId: string,
    query: PageQuery,
  ): Promise<Page<MachineDocument>> {
    await this.requireReader(actor, machineId);
    const window = windowOf(query, 'whole');
    const rows = await this.documents.page(machineId, window.after?.[0], window.take);
    return pageOf(rows, window, ({ seq }): [number] => [seq], toDocument);
  }

  async download(actor: BusinessActor, id: string, response: Response): Promise<StreamableFile> {
    const { machineId, name } = await this.get(id);
    await this.requireReader(actor, machineId);
    return this.attachments.download(filesOf(machineId), id, response, { name });
  }

  async add(
    { business }: BusinessActor,
    machineId: string,
    { uploadPath, ...request }: AddDocumentRequest & { uploadPath: string },
    commit: Commit,
  ): Promise<MachineDocument> {
    if ((await this.documents.count(machineId)) >= MAX_DOCUMENTS) {
      throw wrongState(`A machine can have ${MAX_DOCUMENTS} documents. Delete one first.`);
    }
    const renewed = request.renewsId ? await this.documents.byId(request.renewsId) : undefined;
    if (request.renewsId && renewed?.machineId !== machineId) {
      throw invalid({ renewsId: 'This machine no longer has the document to renew.' });
    }
    const file = { businessId: business.id, owner: filesOf(machineId), uploadPath };
    return this.attachments.store(file, commit, async ({ id, mediaType }) => {
      await this.state.lock(machineId);
      await this.documents.insert({
        id,
        business_id: business.id,
        machine_id: machineId,
        series_id: renewed?.seriesId ?? id,
        name: request.name,
        expires_on: request.expiresOn ?? null,
        required: request.required ?? renewed?.required ?? false,
        media_type: mediaType,
        created_at: this.clock.now().toISOString(),
      });
      await this.state.refreshSchedules([machineId]);
      return this.get(id);
    });
  }

  async update(id: string, request: UpdateDocumentRequest): Promise<MachineDocument> {
    const document = { ...(await this.lock(id)), ...request };
    await this.documents.save(document);
    await this.state.refreshSchedules([document.machineId]);
    return document;
  }

  async delete(id: string): Promise<void> {
    const { machineId } = await this.lock(id);
    await this.documents.delete(id);
    await this.attachments.release(filesOf(machineId), (file) => file.id === id);
    await this.state.refreshSchedules([machineId]);
  }

  private async get(id: string): Promise<MachineDocument> {
    const row = await this.documents.byId(id);
    if (!row) throw notFound('document');
    return toDocument(row);
  }

  /** The machine's lock covers its documents. */
  private async lock(id: string): Promise<MachineDocument> {
    await this.state.lock((await this.get(id)).machineId);
    const document = await this.get(id);
    await requireAsShown(
      () => document,
      ({ name, expiresOn }) =>
        `It is now called ${name}, and ${expiresOn ? `expires on ${formatDay(expiresOn)}` : 'does not expire'}.`,
    );
    return document;
  }

  /** A mechanic reads the documents of a machine only while there is work to do on it. */
  private async requireReader({ role, userId }: BusinessActor, machineId: string): Promise<void> {
    if (can(role, 'machines.view') || (await this.documents.isWorkingOn(userId, machineId))) return;
    throw notPermitted();
  }
}
