model BookClosing {
  id         String    @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  seq        BigInt    @default(autoincrement())
  businessId String    @map("business_id") @db.Uuid
  through    DateTime? @db.Date
  previous   DateTime? @db.Date
  actorName  String    @map("actor_name")
  createdAt  DateTime  @map("created_at") @db.Timestamptz

  @@map("book_closings")
}

model Receipt {
  id           String   @id @db.Uuid
  seq          BigInt   @default(autoincrement())
  businessId   String   @map("business_id") @db.Uuid
  customerId   String   @map("customer_id") @db.Uuid
  customerName String   @map("customer_name")
  number       String
  date         DateTime @db.Date
  amount       BigInt
  held         BigInt
  contractId   String?  @map("contract_id") @db.Uuid
  /// @type core.RecordedMethod
  method       String
  reference    String
  actorName    String   @map("actor_name")
  createdAt    DateTime @map("created_at") @db.Timestamptz
  seal         String

  @@unique([businessId, number])
  @@map("receipts")
}

model ReceiptReversal {
  receiptId  String   @id @map("receipt_id") @db.Uuid
  seq        BigInt   @default(autoincrement())
  businessId String   @map("business_id") @db.Uuid
  date       DateTime @db.Date
  mistake    Boolean
  reason     String
  actorName  String   @map("actor_name")
  createdAt  DateTime @map("created_at") @db.Timestamptz
  seal       String

  @@map("receipt_reversals")
}

model HeldRecord {
  chainId    String   @map("chain_id") @db.Uuid
  position   Int
  seq        BigInt   @default(autoincrement())
  businessId String   @map("business_id") @db.Uuid
  customerId String   @map("customer_id") @db.Uuid
  /// @type core.HeldKind
  kind       String
  date       DateTime @db.Date
  amount     BigInt
  contractId String?  @map("contract_id") @db.Uuid
  receiptId  String?  @map("receipt_id") @db.Uuid
  invoiceId  String?  @map("invoice_id") @db.Uuid
  paymentId  String?  @map("payment_id") @db.Uuid
  /// @type core.RecordedMethod
  method     String?
  reference  String
  mistake    Boolean
  reason     String
  actorName  String   @map("actor_name")
  createdAt  DateTime @map("created_at") @db.Timestamptz
  seal       String

  @@id([chainId, position])
  @@map("held_records")
}

model HeldChain {
  id         String @id @db.Uuid
  customerId String @map("customer_id") @db.Uuid
  length     Int
  seal       String

  @@map("held_chains")
}

model HeldBalance {
  id         String  @id @db.Uuid
  businessId String  @map("business_id") @db.Uuid
  customerId String  @map("customer_id") @db.Uuid
  contractId String? @map("contract_id") @db.Uuid
  amount     BigInt
  taken      BigInt

  @@map("held_balances")
}
