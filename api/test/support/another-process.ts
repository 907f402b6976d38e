import { NestFactory } from '@nestjs/core';
import { AppModule } from '../../src/app.module';
import { Clock } from '../../src/common/clock';
import { Settings } from '../../src/common/settings';
import { Database } from '../../src/database/database';

/** The server's services started afresh on the same database, with none of its memory. */
export const anotherProcess = ({ app }) =>
  NestFactory.createApplicationContext(
    AppModule.around({ settings: app.get(Settings), db: app.get(Database), clock: app.get(Clock) }),
    { logger: false },
  );
