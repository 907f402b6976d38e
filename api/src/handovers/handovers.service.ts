import { Injectable, type OnModuleInit, type StreamableFile } from '@nestjs/common';
import {
  can,
  canAddToHandover,
  HANDOVER_LIMITS,
  sealOfHandoverEntry,
  sealOfTerms,
  type HandoverEntry,
  type HandoverKey,
  type HandoverPhotoQuery,
  type HandoverRecord,
  type RentalHandovers,
} from '@rigyard/core';
import type { Response } from 'express';
import type { Owner } from '../attachments/attachment';
import { AttachmentsService } from '../attachments/attachments.service';
import type { Actor, BusinessActor } from '../common/access/actor';
import { notFound, refusalAt, wrongState } from '../common/api-error';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import type { Commit } from '../common/writes/staged';
import { judgeEach } from '../machines/naming-machine';
import { MachinesHandedOver, type Handover } from '../rentals/rental.events';
import { bothRecords, HandoversRepository } from './handovers.repository';

type Content = Partial<Pick<HandoverEntry, 'facts' | 'note' | 'photoId' | 'photoSha256'>>;

export const filesOf = (rentalId: string): Owner => ({ kind: 'handover_photo', id: rentalId });

const isSigned = ({ handover }: Handover): boolean => !!(handover.signedBy || handover.signature);

function contentOf({ on, handover }: Handover, terms: string): Content {
  const { hourMeter = null, fuelPct = null, signedBy = '', signature = '' } = handover;
  const { condition: note = '', termsSeal } = handover;
  if (signature && termsSeal && termsSeal !== sealOfTerms(terms)) {
    throw refusalAt(
      'edit_conflict',
      'signature',
      'The terms have changed since this was signed. Have it signed again.',
    );
  }
  return { facts: { on, hourMeter, fuelPct, signedBy, signature, terms }, note };
}

@Injectable()
export class HandoversService implements OnModuleInit {
  constructor(
    private readonly handovers: HandoversRepository,
    private readonly attachments: AttachmentsService,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.events.on(MachinesHandedOver, (event) => this.record(event));
  }

  async get({ business, role }: BusinessActor, rentalId: string): Promise<RentalHandovers> {
    const rental = await this.handovers.rental(rentalId);
    if (!rental || (rental.deletedByRenter && !can(role, 'rentals.view'))) throw notFound('rental');
    return bothRecords(await this.handovers.recordsOf([rentalId]), rentalId, business.timeZone);
  }

  /** For a caller who has been let in to the rental. */
  photo(
    rentalId: string,
    photoId: string,
    { small }: HandoverPhotoQuery,
    response: Response,
  ): Promise<StreamableFile> {
    const file = { name: 'Handover photo', thumbnail: small };
    return this.attachments.download(filesOf(rentalId), photoId, response, file);
  }

  async addNote(actor: Actor, key: HandoverKey, note: string): Promise<HandoverRecord> {
    await this.handovers.lock(key.rentalId);
    const record = await this.withRoomFor('notes', key);
    await this.handovers.insert([this.nextEntry(actor, record, { note })]);
    return this.handovers.record(key);
  }

  async addPhoto(
    actor: BusinessActor,
    key: HandoverKey,
    uploadPath: string,
    commit: Commit,
  ): Promise<HandoverRecord> {
    // Before the photo is decoded, and again under the lock.
    await this.withRoomFor('photos', key);
    const file = { businessId: actor.business.id, owner: filesOf(key.rentalId), uploadPath };
    return this.attachments.store(file, commit, async ({ id, sha256 }) => {
      await this.handovers.lock(key.rentalId);
      const record = await this.withRoomFor('photos', key);
      await this.handovers.insert([
        this.nextEntry(actor, record, { photoId: id, photoSha256: sha256 }),
      ]);
      return this.handovers.record(key);
    });
  }

  private async record({ actor, direction, handovers }: MachinesHandedOver): Promise<void> {
    const terms = handovers.some(isSigned) ? await this.handovers.termsOf(actor.business.id) : '';
    const rentalIds = handovers.map(({ rental }) => rental.id);
    await this.handovers.lock(...rentalIds);
    const recordOf = await this.handovers.recordsOf(rentalIds);
    const entries = await judgeEach(handovers, (each) =>
      this.nextEntry(
        actor,
        recordOf({ rentalId: each.rental.id, direction }),
        contentOf(each, isSigned(each) ? terms : ''),
      ),
    );
    await this.handovers.insert(entries);
  }

  private async withRoomFor(kind: 'photos' | 'notes', key: HandoverKey): Promise<HandoverRecord> {
    const rental = await this.handovers.rental(key.rentalId);
    if (!rental) throw notFound('rental');
    if (!canAddToHandover(key.direction, rental)) {
      throw wrongState(`${rental.machineName} has not gone out on this rental.`);
    }
    const record = await this.handovers.record(key);
    const present = kind === 'photos' ? record.photos : record.entries.filter(({ note }) => note);
    if (present.length < HANDOVER_LIMITS[kind]) return record;
    throw wrongState(`A handover can have ${HANDOVER_LIMITS[kind]} ${kind}.`);
  }

  private nextEntry(
    actor: Actor,
    record: HandoverRecord,
    content: Content,
  ): HandoverKey & HandoverEntry {
    const previous = record.entries.at(-1);
    const entry = {
      facts: null,
      note: '',
      photoId: null,
      photoSha256: null,
      ...content,
      position: (previous?.position ?? 0) + 1,
      actorName: actor.displayName,
      createdAt: this.clock.now().toISOString(),
    };
    const { rentalId, direction } = record;
    return { ...entry, rentalId, direction, seal: sealOfHandoverEntry(record, previous, entry) };
  }
}
