model OperatorAct {
  seq            BigInt   @id @default(autoincrement())
  command        String
  subjectId      String?  @map("subject_id") @db.Uuid
  reason         String
  systemUserName String   @map("system_user_name")
  createdAt      DateTime @map("created_at") @db.Timestamptz

  @@map("operator_acts")
}
