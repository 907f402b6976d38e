import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { Measures, Owner, Paths } from './attachment';

export interface StoredFile extends Paths {
  id: string;
  mediaType: string;
}

const select = { id: true, path: true, thumbnailPath: true, mediaType: true } as const;

@Injectable()
export class AttachmentsRepository {
  constructor(private readonly db: Database) {}

  async addLoose(businessId: string, owner: Owner, file: StoredFile, now: Date): Promise<void> {
    const { kind, id: ownerId } = owner;
    await this.db.prisma.attachment.createMany({
      data: { ...file, businessId, kind, ownerId, createdAt: now, looseSince: now },
    });
  }

  async attach(id: string, measures: Measures): Promise<void> {
    const data = { ...measures, looseSince: null };
    await this.db.prisma.attachment.update({ where: { id }, data, select });
  }

  async setMeasures(id: string, data: Partial<Measures>): Promise<void> {
    await this.db.prisma.attachment.updateMany({ where: { id }, data });
  }

  async loosen(ids: string[], looseSince: Date): Promise<void> {
    await this.db.prisma.attachment.updateMany({
      where: { id: { in: ids } },
      data: { looseSince },
    });
  }

  async delete(id: string): Promise<void> {
    await this.db.prisma.attachment.deleteMany({ where: { id } });
  }

  ofOwner({ kind, id: ownerId }: Owner): Promise<StoredFile[]> {
    return this.db.prisma.attachment.findMany({
      where: { ownerId, kind, looseSince: null },
      select,
    });
  }

  async bytesOf(businessId: string): Promise<number> {
    const { _sum } = await this.db.prisma.attachment.aggregate({
      where: { businessId, looseSince: null },
      _sum: { bytes: true },
    });
    return Number(_sum.bytes ?? 0);
  }

  looseBefore(moment: Date): Promise<StoredFile[]> {
    return this.db.prisma.attachment.findMany({ where: { looseSince: { lt: moment } }, select });
  }

  unmeasured(take: number): Promise<StoredFile[]> {
    const where = { bytes: null, looseSince: null };
    return this.db.prisma.attachment.findMany({ where, take, select });
  }
}
