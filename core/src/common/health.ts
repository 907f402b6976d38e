export type ServerMode = 'trial' | 'live';

/** What this server can do, so that the app offers nothing that it cannot deliver. */
export interface Health {
  status: 'ok';
  mode: ServerMode;
  /** `test`: a trial server, which takes the test cards. `gateway`: a real gateway is plugged in. */
  cards: 'test' | 'gateway' | 'none';
  /** Present while only an invited email address can sign up. */
  signUps?: 'closed';
  mail: Delivery;
  texts: Delivery;
}

/** `console`: printed by a trial server. `none`: not set up. */
export type Delivery = 'sent' | 'console' | 'none';
