model WorkOrder {
  id             String    @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  seq            BigInt    @default(autoincrement())
  businessId     String    @map("business_id") @db.Uuid
  machineId      String    @map("machine_id") @db.Uuid
  number         String
  title          String
  description    String    @default("")
  assigneeUserId String?   @map("assignee_user_id") @db.Uuid
  dueDate        DateTime? @map("due_date") @db.Date
  /// @type core.WorkOrderState
  state          String
  /// @type core.WorkLine[]
  lines          Json      @default("[]")
  topic          String?
  archived       Boolean   @default(false)
  createdAt      DateTime  @map("created_at") @db.Timestamptz

  @@map("work_orders")
}
