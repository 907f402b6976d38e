import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';

/** Files that may be on disk while no machine uses them. */
@Injectable()
export class LoosePhotosRepository {
  constructor(private readonly db: Database) {}

  async add(urls: string[], since: Date): Promise<void> {
    await this.db.prisma.loosePhoto.createMany({ data: urls.map((url) => ({ url, since })) });
  }

  async forget(url: string): Promise<void> {
    await this.db.prisma.loosePhoto.deleteMany({ where: { url } });
  }

  async olderThan(moment: Date): Promise<string[]> {
    const rows = await this.db.prisma.loosePhoto.findMany({ where: { since: { lt: moment } } });
    return rows.map(({ url }) => url);
  }
}
