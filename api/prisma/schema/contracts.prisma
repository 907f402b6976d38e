model Contract {
  id               String   @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  seq              BigInt   @default(autoincrement())
  businessId       String   @map("business_id") @db.Uuid
  number           String
  /// @type core.RentalOrigin
  origin           String
  customerId       String   @map("customer_id") @db.Uuid
  currency         String
  taxRatePct       Decimal  @map("tax_rate_pct") @db.Decimal(5, 3)
  /// @type core.Charge[]
  charges          Json     @default("[]")
  reference        String   @default("")
  site             String   @default("")
  note             String   @default("")
  depositDismissed Boolean  @default(false) @map("deposit_dismissed")
  createdAt        DateTime @map("created_at") @db.Timestamptz
  running          Boolean  @default(true)
  searchText       String   @default("") @map("search_text")

  @@map("contracts")
}

model ContractBill {
  invoiceId   String   @id @map("invoice_id") @db.Uuid
  contractId  String   @map("contract_id") @db.Uuid
  position    Int
  through     DateTime @db.Date
  /// @type core.InvoicedBill['hire']
  hire        Json
  rentalIds   String[] @map("rental_ids") @db.Uuid
  chargeIds   String[] @map("charge_ids") @db.Uuid
  withDeposit Boolean  @map("with_deposit")
  isReissue   Boolean  @map("is_reissue")
  voidedAfter Int?     @map("voided_after")

  @@map("contract_bills")
}

model HireEarning {
  rentalId   String   @map("rental_id") @db.Uuid
  invoiceId  String   @map("invoice_id") @db.Uuid
  businessId String   @map("business_id") @db.Uuid
  machineId  String?  @map("machine_id") @db.Uuid
  date       DateTime @db.Date
  amount     BigInt

  @@id([rentalId, invoiceId])
  @@map("hire_earnings")
}
