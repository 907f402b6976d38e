model Attachment {
  id            String    @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  businessId    String?   @map("business_id") @db.Uuid
  kind          String
  ownerId       String?   @map("owner_id") @db.Uuid
  path          String
  thumbnailPath String?   @map("thumbnail_path")
  mediaType     String    @map("media_type")
  bytes         BigInt?
  sha256        String?
  createdAt     DateTime  @map("created_at") @db.Timestamptz
  looseSince    DateTime? @map("loose_since") @db.Timestamptz

  @@map("attachments")
}

model ImportUndo {
  seq         BigInt   @id @default(autoincrement())
  businessId  String   @map("business_id") @db.Uuid
  tableName   String   @map("table_name")
  columnName  String   @map("column_name")
  ids         String[] @db.Uuid
  oldRows     Json     @map("old_rows")
  staysInView Boolean  @map("stays_in_view")

  @@map("import_undo")
}
