/** Published before the account loses its name. A listener refuses by throwing what to do first. */
export class AccountDeleting {
  constructor(readonly userId: string) {}
}

export const DELETED_ACCOUNT_NAME = 'Deleted account';
