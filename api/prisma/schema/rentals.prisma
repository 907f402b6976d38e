model Rental {
  id               String    @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  seq              BigInt    @default(autoincrement())
  machineId        String?   @map("machine_id") @db.Uuid
  machineName      String    @map("machine_name")
  ownerBusinessId  String    @map("owner_business_id") @db.Uuid
  renterUserId     String?   @map("renter_user_id") @db.Uuid
  startDate        DateTime  @map("start_date") @db.Date
  endDate          DateTime  @map("end_date") @db.Date
  days             Int
  dailyRate        BigInt    @map("daily_rate")
  deposit          BigInt
  taxRatePct       Decimal   @map("tax_rate_pct") @db.Decimal(5, 3)
  currency         String
  note             String    @default("")
  /// @type core.RentalState
  state            String
  checkedOutOn     DateTime? @map("checked_out_on") @db.Date
  returnedOn       DateTime? @map("returned_on") @db.Date
  extraDaysCharged Boolean   @default(false) @map("extra_days_charged")
  /// @type core.RentalStep[]
  timeline         Json      @default("[]")
  archivedByOwner  Boolean   @default(false) @map("archived_by_owner")
  archivedByRenter Boolean   @default(false) @map("archived_by_renter")
  rated            Boolean   @default(false)
  createdAt        DateTime  @map("created_at") @db.Timestamptz
  contractId       String    @map("contract_id") @db.Uuid
  customerId       String    @map("customer_id") @db.Uuid
  /// @type core.RentalOrigin
  origin           String    @default("marketplace")
  weeklyRate       BigInt?   @map("weekly_rate")
  monthlyRate      BigInt?   @map("monthly_rate")
  billThrough      DateTime? @map("bill_through") @db.Date
  pricedWithId     String?   @map("priced_with_id") @db.Uuid
  swappedForId     String?   @map("swapped_for_id") @db.Uuid
  offerClosed      Boolean   @default(false) @map("offer_closed")
  deletedByRenter  Boolean   @default(false) @map("deleted_by_renter")
  warnedOf         DateTime? @map("warned_of") @db.Date
  toBill           BigInt    @default(0) @map("to_bill")
  overBilled       BigInt    @default(0) @map("over_billed")
  creditOffer      BigInt    @default(0) @map("credit_offer")
  toInvoice        Boolean   @default(false) @map("to_invoice")
  dueToBillOn      DateTime? @map("due_to_bill_on") @db.Date

  @@map("rentals")
}

model Booking {
  id        String   @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  seq       BigInt   @default(autoincrement())
  machineId String   @map("machine_id") @db.Uuid
  rentalId  String?  @unique @map("rental_id") @db.Uuid
  startDate DateTime @map("start_date") @db.Date
  endDate   DateTime @map("end_date") @db.Date
  reason    String   @default("")
  createdAt DateTime @map("created_at") @db.Timestamptz

  @@map("bookings")
}
