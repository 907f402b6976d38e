model MarketEntry {
  machineId  String  @id @map("machine_id") @db.Uuid
  seq        BigInt
  score      Float
  dailyRate  BigInt  @map("daily_rate")
  x          BigInt?
  y          BigInt?
  z          BigInt?
  businessId String  @map("business_id") @db.Uuid
  groupId    String  @map("group_id") @db.Uuid
  /// @type core.MachineCategory
  category   String
  currency   String
  words      String

  @@map("market_entries")
}
