/** Published with the business locked, also when the member's account is deleted. */
export class MemberRemoved {
  constructor(
    readonly businessId: string,
    readonly userId: string,
  ) {}
}
