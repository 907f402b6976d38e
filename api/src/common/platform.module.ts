import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_INTERCEPTOR, APP_PIPE, DiscoveryModule } from '@nestjs/core';
import { Database } from '../database/database';
import { Metrics } from '../metrics/metrics';
import { AccessGuard } from './access/access.guard';
import { AccessRepository } from './access/access.repository';
import { RequestLimit } from './access/request-limit';
import { TokenStrategy } from './access/token.strategy';
import { BusinessLocks } from './business-locks';
import { Checks } from './checks';
import { Clock } from './clock';
import { Counters } from './counters';
import { Events } from './events';
import { ErrorFilter } from './http/error.filter';
import { ModelPipe } from './http/model.pipe';
import { Uploads } from './http/uploads';
import { Installation } from './installation';
import { Jobs } from './jobs';
import { Printer } from './printer';
import { Settings } from './settings';
import { Slices } from './turns/slices';
import { Turns } from './turns/turns';
import { TurnsInterceptor } from './turns/turns.interceptor';
import { UndoRepository } from './turns/undo.repository';
import { Idempotency } from './writes/idempotency';
import { OutcomesController } from './writes/outcomes.controller';
import { StoredAnswers } from './writes/stored-answers';
import { WriteInterceptor } from './writes/write.interceptor';

/** What the server takes from the world around it. */
export interface Surroundings {
  settings: Settings;
  db: Database;
  clock?: Clock;
  printer?: Printer;
}

/** What every feature shares. */
@Module({})
export class PlatformModule {
  static around({
    settings,
    db,
    clock = new Clock(),
    printer = new Printer(),
  }: Surroundings): DynamicModule {
    const shared = [
      { provide: Settings, useValue: settings },
      { provide: Database, useValue: db },
      { provide: Clock, useValue: clock },
      { provide: Printer, useValue: printer },
      { provide: Installation, useFactory: () => Installation.load(db, settings) },
      BusinessLocks,
      Checks,
      Counters,
      Events,
      Jobs,
      Metrics,
      Slices,
      Turns,
    ];
    return {
      module: PlatformModule,
      global: true,
      imports: [DiscoveryModule],
      controllers: [OutcomesController],
      providers: [
        ...shared,
        AccessRepository,
        Idempotency,
        RequestLimit,
        StoredAnswers,
        TokenStrategy,
        UndoRepository,
        Uploads,
        { provide: APP_GUARD, useClass: AccessGuard },
        { provide: APP_INTERCEPTOR, useClass: WriteInterceptor },
        { provide: APP_INTERCEPTOR, useClass: TurnsInterceptor },
        { provide: APP_PIPE, useClass: ModelPipe },
        { provide: APP_FILTER, useClass: ErrorFilter },
      ],
      exports: shared,
    };
  }
}
