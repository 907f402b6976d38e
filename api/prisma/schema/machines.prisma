model Machine {
  id           String    @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  seq          BigInt    @default(autoincrement())
  businessId   String    @map("business_id") @db.Uuid
  name         String
  /// @type core.MachineCategory
  category     String
  make         String    @default("")
  model        String    @default("")
  year         Int?
  serial       String    @default("")
  locationText String    @default("") @map("location_text")
  latitude     Float?
  longitude    Float?
  dailyRate    BigInt    @default(0) @map("daily_rate")
  deposit      BigInt    @default(0)
  takenDownFor String? @map("taken_down_for")
  listed       Boolean   @default(false)
  photos       String[]  @default([])
  meterTenths  Int       @default(0) @map("meter_tenths")
  meterReadOn  DateTime? @map("meter_read_on") @db.Date
  /// @type core.ScheduleEntry[]
  schedule     Json      @default("[]")
  /// @type core.MachineStatus
  status       String    @default("available")
  /// @type core.StatusReason
  statusReason Json?     @map("status_reason")
  searchText   String    @map("search_text")
  sortName     String    @map("sort_name")
  serialKey    String    @default("") @map("serial_key")
  createdAt    DateTime  @map("created_at") @db.Timestamptz
  updatedAt    DateTime  @map("updated_at") @db.Timestamptz

  unitNumber    String    @default("") @map("unit_number")
  unitKey       String    @default("") @map("unit_key")
  typeName      String    @default("") @map("type_name")
  description   String    @default("")
  notes         String    @default("")
  purchasedOn   DateTime? @map("purchased_on") @db.Date
  purchasePrice BigInt?   @map("purchase_price")
  weeklyRate    BigInt?   @map("weekly_rate")
  monthlyRate   BigInt?   @map("monthly_rate")

  /// @type core.MachinePlan[]
  plans       Json   @default("[]")
  /// @type core.Expiry[]
  expiries    Json   @default("[]")
  hoursPerDay Float? @map("hours_per_day")

  @@map("machines")
}

model MaintenanceRecord {
  id              String    @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  seq             BigInt    @default(autoincrement())
  businessId      String    @map("business_id") @db.Uuid
  machineId       String    @map("machine_id") @db.Uuid
  date            DateTime  @db.Date
  /// @type core.MaintenanceType
  type            String
  description     String
  cost            BigInt    @default(0)
  meterTenths     Int?      @map("meter_tenths")
  nextDueDate     DateTime? @map("next_due_date") @db.Date
  nextDueTenths   Int?      @map("next_due_tenths")
  workOrderId     String?   @unique @map("work_order_id") @db.Uuid
  workOrderNumber String?   @map("work_order_number")
  updatedAt       DateTime  @map("updated_at") @db.Timestamptz

  planIds         String[] @default([]) @map("plan_ids")
  settlesReminder Boolean? @map("settles_reminder")
  photos          String[] @default([])

  @@map("maintenance_records")
}

model MeterReading {
  id        String   @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  seq       BigInt   @default(autoincrement())
  machineId String   @map("machine_id") @db.Uuid
  readOn    DateTime @map("read_on") @db.Date
  tenths    Int
  /// @type core.ReadingSource
  source    String
  sourceId  String?  @map("source_id") @db.Uuid

  meterReplaced Boolean @default(false) @map("meter_replaced")

  @@unique([sourceId, source])
  @@map("meter_readings")
}

model MaintenancePlan {
  machineId   String    @map("machine_id") @db.Uuid
  topic       String
  businessId  String    @map("business_id") @db.Uuid
  nextDueDate DateTime? @map("next_due_date") @db.Date
  tenthsLeft  Int?      @map("tenths_left")
  isDocument  Boolean   @default(false) @map("is_document")

  @@id([machineId, topic])
  @@map("maintenance_plans")
}

model MachineChange {
  id          String   @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  seq         BigInt   @default(autoincrement())
  machineId   String   @map("machine_id") @db.Uuid
  actorUserId String   @map("actor_user_id") @db.Uuid
  /// @type core.MachineChange['field']
  field       String
  /// @type core.MachineValue
  oldValue    Json?    @map("old_value")
  /// @type core.MachineValue
  newValue    Json?    @map("new_value")
  currency    String
  createdAt   DateTime @map("created_at") @db.Timestamptz

  day DateTime? @db.Date

  @@map("machine_changes")
}
