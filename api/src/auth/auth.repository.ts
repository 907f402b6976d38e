import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { Prisma, User } from '../database/generated/client';

@Injectable()
export class AuthRepository {
  constructor(private readonly db: Database) {}

  /** Undefined if the email address or phone number is taken. */
  async create(data: Prisma.UserCreateManyInput): Promise<User | undefined> {
    return (await this.db.prisma.user.createManyAndReturn({ data, skipDuplicates: true }))[0];
  }

  byId(id: string): Promise<User> {
    return this.db.prisma.user.findUniqueOrThrow({ where: { id } });
  }

  byEmail(email: string): Promise<User | null> {
    return this.db.prisma.user.findUnique({ where: { email } });
  }

  async startSession(userId: string, createdAt: Date): Promise<string> {
    return (await this.db.prisma.session.create({ data: { userId, createdAt } })).id;
  }

  async endSession(id: string): Promise<void> {
    await this.db.prisma.session.deleteMany({ where: { id } });
  }
}
