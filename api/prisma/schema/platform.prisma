generator client {
  provider            = "prisma-client"
  output              = "../../src/database/generated"
  moduleFormat        = "cjs"
  importFileExtension = ""
  compilerBuild       = "small"
}

datasource db {
  provider = "postgresql"
}

model Installation {
  id          Boolean @id @default(true)
  signingKey  String  @map("signing_key")
  hasBeenLive Boolean @default(false) @map("has_been_live")
  signUpsOpen Boolean @default(true) @map("sign_ups_open")

  @@map("installation")
}

model ScheduledJob {
  name      String   @id
  nextRunAt DateTime @map("next_run_at") @db.Timestamptz

  @@map("scheduled_jobs")
}

model Counter {
  businessId String @map("business_id") @db.Uuid
  name       String
  value      Int
  skipped    Int    @default(0)

  @@id([businessId, name])
  @@map("counters")
}

model IdempotencyKey {
  userId          String  @map("user_id") @db.Uuid
  key             String  @db.Uuid
  fingerprint     String
  status          Int
  answer          String?
  encryptedAnswer Bytes?  @map("encrypted_answer")

  answerExpiresAt DateTime? @map("answer_expires_at") @db.Timestamptz
  finalBy         DateTime? @map("final_by") @db.Timestamptz

  @@id([userId, key])
  @@map("idempotency_keys")
}
