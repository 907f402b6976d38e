model SharedLink {
  id         String  @id @db.Uuid
  businessId String  @map("business_id") @db.Uuid
  invoiceId  String? @map("invoice_id") @db.Uuid
  customerId String? @map("customer_id") @db.Uuid

  @@map("shared_links")
}

model ReminderSchedule {
  businessId String    @id @map("business_id") @db.Uuid
  days       Int[]
  calledAt   String    @map("called_at")
  lastRunOn  DateTime? @map("last_run_on") @db.Date

  @@map("reminder_schedules")
}

model ReminderExemption {
  customerId String @id @map("customer_id") @db.Uuid

  @@map("reminder_exemptions")
}
