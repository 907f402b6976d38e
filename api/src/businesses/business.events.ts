/**
 * Published with the business locked, before it has any rental or invoice. Listeners keep the face
 * value of each price: 150.00 becomes 150, not 15,000.
 */
export class CurrencyChanged {
  constructor(
    readonly businessId: string,
    readonly from: string,
    readonly to: string,
    readonly actorUserId: string,
  ) {}
}
