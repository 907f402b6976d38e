interface DriverError {
  code?: unknown;
  message?: unknown;
  severity?: unknown;
  cause?: { originalCode?: string };
  meta?: { driverAdapterError?: DriverError };
}

/** PostgreSQL's five-character code, whether the error came through Prisma or straight from pg. */
export function sqlStateOf(error: unknown): string | undefined {
  const { code, severity, cause, meta } = (error ?? {}) as DriverError;
  if (severity && typeof code === 'string') return code;
  return (meta?.driverAdapterError?.cause ?? cause)?.originalCode;
}

// Lost connection, out of resources, shutting down, I/O error, a standby, and the timeouts.
const OUTAGE_STATES = /^(08|53|57|58|25006|25P03|55P03)/;
const OUTAGE_CODES =
  /^(P10(01|02|08|17)|P2024|P2028|E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|NOSPC|DQUOT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH))$/;
const OUTAGE_MESSAGES =
  /Connection terminated|not queryable|after calling end|timeout exceeded when trying to connect|DatabaseNotReachable|ConnectionClosed/;

/** The database or the disk is out of service: the request was fine, and may be sent again. */
export function isOutage(error: unknown): boolean {
  const { code, message } = (error ?? {}) as DriverError;
  return (
    OUTAGE_STATES.test(sqlStateOf(error) ?? '') ||
    OUTAGE_CODES.test(String(code)) ||
    OUTAGE_MESSAGES.test(String(message))
  );
}

/** The last closed day, if the database refused a money record for counting on or before it. */
export const closedDayIn = (error: unknown): string | undefined =>
  sqlStateOf(error) === 'RY001'
    ? /closed through ([\d-]{10})/.exec(String((error as DriverError).message))?.[1]
    : undefined;
