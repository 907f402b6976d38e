import { createServer, type Server } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import type { INestApplication } from '@nestjs/common';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { lastBackupAt } from '../common/backup-lock';
import { Settings } from '../common/settings';
import { Database } from '../database/database';
import { Metrics, type Reading } from './metrics';

const PATIENCE_MS = 2_000;

function timeRequests(server: Server, registry: Registry): void {
  const durations = new Histogram({
    name: 'rigyard_http_request_duration_seconds',
    help: 'Requests, and the time to answer them',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  server.prependListener('request', (request, response) => {
    const stop = durations.startTimer();
    response.once('close', () => {
      // The pattern, since an address holds ids and secrets, and there is no end to them.
      const route = (request as { route?: { path: string } }).route?.path ?? 'other';
      stop({
        method: request.method,
        route,
        status: response.headersSent ? response.statusCode : 'abandoned',
      });
    });
  });
}

function platformReadings(app: INestApplication): Reading[] {
  const { pool } = app.get(Database).connection;
  const { DATA_DIR } = app.get(Settings);
  return [
    { name: 'pool_connections', help: 'Open database connections', read: () => pool.totalCount },
    { name: 'pool_idle', help: 'Database connections not in use', read: () => pool.idleCount },
    {
      name: 'pool_waiting',
      help: 'Queries waiting for a connection',
      read: () => pool.waitingCount,
    },
    {
      name: 'last_backup_timestamp_seconds',
      help: 'When the last good backup ended, or 0',
      read: () => (lastBackupAt(DATA_DIR)?.getTime() ?? 0) / 1000,
    },
  ];
}

/** The other figures matter most when the database is down, so one that cannot be read is NaN. */
function gaugeOf({ name, help, read }: Reading): Gauge {
  return new Gauge({
    name: `rigyard_${name}`,
    help,
    registers: [],
    async collect() {
      const value = Promise.resolve()
        .then(read)
        .catch(() => NaN);
      this.set(await Promise.race([value, setTimeout(PATIENCE_MS, NaN, { ref: false })]));
    },
  });
}

/** A server of its own, so that no proxy in front of the app can expose it by accident. */
export function createMetricsServer(app: INestApplication): Server {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  timeRequests(app.getHttpServer() as Server, registry);
  for (const reading of [...platformReadings(app), ...app.get(Metrics).gauges]) {
    registry.registerMetric(gaugeOf(reading));
  }
  return createServer((request, response) => {
    if (request.url !== '/metrics') return void response.writeHead(404).end();
    registry.metrics().then(
      (text) => response.writeHead(200, { 'Content-Type': registry.contentType }).end(text),
      () => response.writeHead(500).end(),
    );
  });
}
