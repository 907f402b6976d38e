model AccountName {
  businessId String @map("business_id") @db.Uuid
  /// @type core.JournalAccount
  account    String
  name       String

  @@id([businessId, account])
  @@map("account_names")
}

model MovementSum {
  slot           BigInt   @id @default(autoincrement())
  businessId     String   @map("business_id") @db.Uuid
  /// @type core.BookKind
  kind           String
  date           DateTime @db.Date
  /// @type core.PaymentMethod
  method         String?
  taxRatePct     Decimal  @map("tax_rate_pct") @db.Decimal(5, 3)
  broughtForward Boolean  @map("brought_forward")
  amount         BigInt
  tax            BigInt

  @@map("movement_sums")
}

model OwedSpan {
  invoiceId  String   @map("invoice_id") @db.Uuid
  businessId String   @map("business_id") @db.Uuid
  customerId String   @map("customer_id") @db.Uuid
  dueDate    DateTime @map("due_date") @db.Date
  since      DateTime @db.Date
  until      DateTime @db.Date
  balance    BigInt

  @@id([invoiceId, since])
  @@map("owed_spans")
}
