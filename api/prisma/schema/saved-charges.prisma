model SavedCharge {
  id          String @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  businessId  String @map("business_id") @db.Uuid
  /// @type core.SavedChargeKind
  kind        String
  description String
  unitPrice   BigInt @map("unit_price")

  @@map("saved_charges")
}
