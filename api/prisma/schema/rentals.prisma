model Rental {
  id               String    @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  seq              BigInt    @default(autoincrement())
  machineId        String?   @map("machine_id") @db.Uuid
  machineName      String    @map("machine_name")
  ownerBusinessId  String    @map("owner_business_id") @db.Uuid
  renterUserId     String    @map("renter_user_id") @db.Uuid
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
  invoiceSent      Boolean   @default(false) @map("invoice_sent")
  rated            Boolean   @default(false)
  createdAt        DateTime  @map("created_at") @db.Timestamptz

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
