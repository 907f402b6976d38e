export interface Reading {
  name: string;
  help: string;
  read: () => number | Promise<number>;
}

/** Where a feature offers its figures to whoever watches the server. */
export class Metrics {
  readonly gauges: Reading[] = [];

  /** Published as `rigyard_NAME`. Call it while the module starts; `read` runs at each scrape. */
  gauge(name: string, help: string, read: Reading['read']): void {
    this.gauges.push({ name, help, read });
  }
}
