model Rating {
  id            String    @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  seq           BigInt    @default(autoincrement())
  rentalId      String    @unique @map("rental_id") @db.Uuid
  raterUserId   String    @map("rater_user_id") @db.Uuid
  machineId     String?   @map("machine_id") @db.Uuid
  contractId    String?   @unique @map("contract_id") @db.Uuid
  businessId    String    @map("business_id") @db.Uuid
  stars         Int
  comment       String
  month         DateTime  @db.Date
  reply         String?
  createdAt     DateTime  @map("created_at") @db.Timestamptz
  editedAt      DateTime? @map("edited_at") @db.Timestamptz
  repliedAt     DateTime? @map("replied_at") @db.Timestamptz
  replyEditedAt DateTime? @map("reply_edited_at") @db.Timestamptz
  withdrawnAt   DateTime? @map("withdrawn_at") @db.Timestamptz

  hiddenFor      String? @map("hidden_for")
  replyHiddenFor String? @map("reply_hidden_for")

  @@map("ratings")
}

model RatingMonth {
  businessId String   @map("business_id") @db.Uuid
  month      DateTime @db.Date
  count      Int
  starSum    Int      @map("star_sum")
  unanswered Int

  @@id([businessId, month])
  @@map("rating_months")
}

model RatingTally {
  subjectId String @id @map("subject_id") @db.Uuid
  count     Int    @default(0)
  starSum   Int    @default(0) @map("star_sum")
  stars1    Int    @default(0) @map("stars_1")
  stars2    Int    @default(0) @map("stars_2")
  stars3    Int    @default(0) @map("stars_3")
  stars4    Int    @default(0) @map("stars_4")
  stars5    Int    @default(0) @map("stars_5")

  @@map("rating_tallies")
}

model CounterTally {
  subjectId String @id @map("subject_id") @db.Uuid
  count     Int    @default(0)
  starSum   Int    @default(0) @map("star_sum")
  stars1    Int    @default(0) @map("stars_1")
  stars2    Int    @default(0) @map("stars_2")
  stars3    Int    @default(0) @map("stars_3")
  stars4    Int    @default(0) @map("stars_4")
  stars5    Int    @default(0) @map("stars_5")

  @@map("counter_tallies")
}

model RatingReport {
  ratingId  String   @map("rating_id") @db.Uuid
  /// @type core.RatingPart
  part      String
  userId    String   @map("user_id") @db.Uuid
  reason    String
  createdAt DateTime @map("created_at") @db.Timestamptz
  closed    Boolean  @default(false)

  @@id([ratingId, part, userId])
  @@map("rating_reports")
}
