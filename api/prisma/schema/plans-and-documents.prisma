model ServicePlan {
  id          String  @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  seq         BigInt  @default(autoincrement())
  businessId  String  @map("business_id") @db.Uuid
  name        String
  /// @type core.MaintenanceType
  type        String
  everyMonths Int?    @map("every_months")
  everyTenths Int?    @map("every_tenths")
  required    Boolean
  deleted     Boolean @default(false)

  @@map("service_plans")
}

model PlanMachine {
  planId       String   @map("plan_id") @db.Uuid
  machineId    String   @map("machine_id") @db.Uuid
  joinedOn     DateTime @map("joined_on") @db.Date
  joinedTenths Int?     @map("joined_tenths")

  @@id([planId, machineId])
  @@map("plan_machines")
}

model MachineDocument {
  id         String    @id @db.Uuid
  seq        BigInt    @default(autoincrement())
  businessId String    @map("business_id") @db.Uuid
  machineId  String    @map("machine_id") @db.Uuid
  seriesId   String    @map("series_id") @db.Uuid
  name       String
  expiresOn  DateTime? @map("expires_on") @db.Date
  required   Boolean
  mediaType  String    @map("media_type")
  createdAt  DateTime  @map("created_at") @db.Timestamptz

  @@map("machine_documents")
}
