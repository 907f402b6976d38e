model HandoverEntry {
  rentalId    String   @map("rental_id") @db.Uuid
  /// @type core.HandoverDirection
  direction   String
  position    Int
  /// @type core.HandoverFacts
  facts       Json?
  note        String
  photoId     String?  @map("photo_id") @db.Uuid
  photoSha256 String?  @map("photo_sha256")
  actorName   String   @map("actor_name")
  createdAt   DateTime @map("created_at") @db.Timestamptz
  seal        String

  @@id([rentalId, direction, position])
  @@map("handover_entries")
}
