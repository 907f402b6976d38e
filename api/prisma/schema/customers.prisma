model Customer {
  id           String   @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  businessId   String   @map("business_id") @db.Uuid
  userId       String?  @map("user_id") @db.Uuid
  name         String
  contactName  String   @default("") @map("contact_name")
  email        String   @default("")
  phone        String   @default("")
  address      String   @default("")
  taxNumber    String   @default("") @map("tax_number")
  daysToPay    Int?     @map("days_to_pay")
  taxRatePct   Decimal? @map("tax_rate_pct") @db.Decimal(5, 3)
  notes        String   @default("")
  listed       Boolean  @default(true)
  archived     Boolean  @default(false)
  createdAt    DateTime @map("created_at") @db.Timestamptz
  key          String   @default("")
  foldedName   String   @default("") @map("folded_name")
  searchText   String   @default("") @map("search_text")
  invoiceCount BigInt   @default(0) @map("invoice_count")

  @@map("customers")
}

model CustomerAlias {
  id         String @id @db.Uuid
  businessId String @map("business_id") @db.Uuid
  key        String
  survivorId String @map("survivor_id") @db.Uuid

  @@map("customer_aliases")
}

model CustomerSum {
  id         String @id @db.Uuid
  businessId String @map("business_id") @db.Uuid
  balance    BigInt @default(0)
  payment    BigInt @default(0)
  reversal   BigInt @default(0)
  refund     BigInt @default(0)
  foldedName String @map("folded_name")

  @@map("customer_sums")
}

model CustomerDue {
  owedBy  String   @map("owed_by") @db.Uuid
  dueDate DateTime @map("due_date") @db.Date
  balance BigInt

  @@id([owedBy, dueDate])
  @@map("customer_dues")
}
