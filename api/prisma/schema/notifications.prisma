model Notification {
  id         String   @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  seq        BigInt   @default(autoincrement())
  userId     String   @map("user_id") @db.Uuid
  businessId String?  @map("business_id") @db.Uuid
  /// @type core.NotificationKind
  kind       String
  title      String
  body       String
  link       String
  /// @type 'office' | 'member' | 'customer'
  audience   String
  read       Boolean  @default(false)
  createdAt  DateTime @map("created_at") @db.Timestamptz

  @@map("notifications")
}

model NotificationMute {
  userId String @map("user_id") @db.Uuid
  /// @type core.NotificationKind
  kind   String

  @@id([userId, kind])
  @@map("notification_mutes")
}

model MaintenanceNotice {
  machineId     String    @map("machine_id") @db.Uuid
  topic         String
  nextDueDate   DateTime? @map("next_due_date") @db.Date
  nextDueTenths Int?      @map("next_due_tenths")

  @@id([machineId, topic])
  @@map("maintenance_notices")
}
