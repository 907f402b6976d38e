import { Injectable } from '@nestjs/common';

type EventType<Event> = new (...fields: never[]) => Event;
type Listener = (event: never) => Promise<unknown>;

/**
 * The way back between features. Listeners run one after another inside the publisher's
 * transaction, and one that throws undoes it all.
 */
@Injectable()
export class Events {
  private readonly listeners = new Map<unknown, Listener[]>();

  on<Event extends object>(
    type: EventType<Event>,
    listener: (event: Event) => Promise<unknown>,
  ): void {
    this.listeners.set(type, [...(this.listeners.get(type) ?? []), listener]);
  }

  async publish(event: object): Promise<void> {
    for (const listener of this.listeners.get(event.constructor) ?? []) {
      await listener(event as never);
    }
  }
}
