model Mail {
  id         String   @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  seq        BigInt   @default(autoincrement())
  kind       String
  recipient  String
  businessId String?  @map("business_id") @db.Uuid
  byUserId   String?  @map("by_user_id") @db.Uuid
  about      String[] @default([]) @db.Uuid
  /// @type core.MailStatus
  status     String
  problem    String?
  content    String?
  rank       Int
  tries      Int      @default(0)
  nextTryAt  DateTime @map("next_try_at") @db.Timestamptz
  expiresAt  DateTime @map("expires_at") @db.Timestamptz
  createdAt  DateTime @map("created_at") @db.Timestamptz

  @@map("mails")
}
