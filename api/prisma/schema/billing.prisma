model Invoice {
  id               String    @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  seq              BigInt    @default(autoincrement())
  businessId       String    @map("business_id") @db.Uuid
  number           String
  /// @type core.InvoiceSourceType
  sourceType       String    @map("source_type")
  sourceId         String?   @map("source_id") @db.Uuid
  replacesId       String?   @map("replaces_id") @db.Uuid
  customerUserId   String?   @map("customer_user_id") @db.Uuid
  customerName     String    @map("customer_name")
  searchText String @default("") @map("search_text")
  customerDetails  String    @default("") @map("customer_details")
  customerKey      String    @map("customer_key")
  customerId       String?   @map("customer_id") @db.Uuid
  accountUserId    String?   @map("account_user_id") @db.Uuid
  /// @type core.Seller
  seller           Json?
  currency         String
  /// @type core.InvoiceLine[]
  lines            Json
  note             String    @default("")
  subtotal         BigInt
  taxRatePct       Decimal   @map("tax_rate_pct") @db.Decimal(5, 3)
  tax              BigInt
  total            BigInt
  dueDate          DateTime? @map("due_date") @db.Date
  issuedAt         DateTime? @map("issued_at") @db.Timestamptz
  issuedOn         DateTime? @map("issued_on") @db.Date
  /// @type core.InvoiceState
  state            String
  paid             BigInt    @default(0)
  credited         BigInt    @default(0)
  writtenOff       BigInt    @default(0) @map("written_off")
  creditedSubtotal BigInt    @default(0) @map("credited_subtotal")
  pending          BigInt    @default(0)
  depositToSettle  BigInt    @default(0) @map("deposit_to_settle")
  seal             String?
  entryCount       Int       @default(0) @map("entry_count")
  voidedAt         DateTime? @map("voided_at") @db.Timestamptz
  voidReason       String    @default("") @map("void_reason")
  createdAt        DateTime  @map("created_at") @db.Timestamptz

  @@unique([businessId, number])
  @@map("invoices")
}

model Payment {
  id             String    @id @db.Uuid
  seq            BigInt    @default(autoincrement())
  invoiceId      String    @map("invoice_id") @db.Uuid
  businessId     String    @map("business_id") @db.Uuid
  customerUserId String?   @map("customer_user_id") @db.Uuid
  amount         BigInt
  /// @type core.PaymentMethod
  method         String
  reference      String    @default("")
  testCard       Boolean   @default(false) @map("test_card")
  actorName      String    @map("actor_name")
  createdAt      DateTime  @map("created_at") @db.Timestamptz
  receivedOn     DateTime  @map("received_on") @db.Date
  cardToken      String?   @map("card_token")
  processorRef   String?   @map("processor_ref")
  failureReason  String?   @map("failure_reason")
  /// @type core.PaymentStatus
  status         String
  refunded       BigInt    @default(0)
  receiptId      String?   @map("receipt_id") @db.Uuid
  reversedAt     DateTime? @map("reversed_at") @db.Timestamptz

  @@map("payments")
}

model InvoiceEntry {
  invoiceId      String   @map("invoice_id") @db.Uuid
  position       Int
  seq            BigInt   @default(autoincrement())
  businessId     String   @map("business_id") @db.Uuid
  customerUserId String?  @map("customer_user_id") @db.Uuid
  customerId     String   @map("customer_id") @db.Uuid
  /// @type core.EntryKind
  kind           String
  date           DateTime @db.Date
  amount         BigInt
  tax            BigInt
  deposit        BigInt
  balance        BigInt
  paymentId      String?  @map("payment_id") @db.Uuid
  /// @type core.PaymentMethod
  method         String?
  testCard       Boolean  @map("test_card")
  reference      String
  receiptId      String?  @map("receipt_id") @db.Uuid
  mistake        Boolean  @default(false)
  creditNumber   String?  @map("credit_number")
  reason         String
  actorName      String   @map("actor_name")
  createdAt      DateTime @map("created_at") @db.Timestamptz
  seal           String

  @@id([invoiceId, position])
  @@map("invoice_entries")
}

model CardRefund {
  id        String @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  invoiceId String @map("invoice_id") @db.Uuid
  position  Int
  /// @type core.CardRefundStatus
  status    String

  @@unique([invoiceId, position])
  @@map("card_refunds")
}

model MoneyDay {
  businessId String   @map("business_id") @db.Uuid
  date       DateTime @db.Date
  slot       BigInt   @default(autoincrement())
  invoiced   BigInt
  credited   BigInt
  writtenOff BigInt   @default(0) @map("written_off")
  tax        BigInt
  collected  BigInt
  deposits   BigInt

  @@id([businessId, date, slot])
  @@map("money_days")
}

model InvoiceSum {
  slot       BigInt    @id @default(autoincrement())
  businessId String    @map("business_id") @db.Uuid
  /// @type core.InvoiceState
  state      String
  dueDate    DateTime? @map("due_date") @db.Date
  issuedOn   DateTime? @map("issued_on") @db.Date
  count      BigInt
  total      BigInt
  credited   BigInt
  paid       BigInt
  firstSeq   BigInt    @map("first_seq")
  lastSeq    BigInt    @map("last_seq")

  @@map("invoice_sums")
}
