/** Published with both customers locked, before anything is refiled. */
export class CustomersMerging {
  constructor(
    readonly businessId: string,
    readonly mergedId: string,
    readonly survivorId: string,
  ) {}
}
