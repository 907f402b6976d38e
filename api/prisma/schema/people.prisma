model User {
  id            String       @id @default(uuid()) @db.Uuid
  email         String?      @unique
  emailVerified Boolean      @default(false) @map("email_verified")
  phone         String?      @unique
  displayName   String       @map("display_name")
  passwordHash  String?      @map("password_hash")
  suspendedFor  String?      @map("suspended_for")
  createdAt     DateTime     @map("created_at") @db.Timestamptz
  deletedAt     DateTime?    @map("deleted_at") @db.Timestamptz
  sessions      Session[]
  memberships   Membership[]

  @@map("users")
}

model Session {
  id        String   @id @default(uuid()) @db.Uuid
  userId    String   @map("user_id") @db.Uuid
  createdAt DateTime @map("created_at") @db.Timestamptz
  seenAt    DateTime @default(now()) @map("seen_at") @db.Timestamptz
  user      User     @relation(fields: [userId], references: [id])

  @@map("sessions")
}

model Business {
  id            String       @id @default(uuid()) @db.Uuid
  ownerUserId   String       @map("owner_user_id") @db.Uuid
  name          String
  currency      String
  taxRatePct    Decimal      @map("tax_rate_pct") @db.Decimal(5, 3)
  timeZone      String       @map("time_zone")
  address       String       @default("")
  taxNumber     String       @default("") @map("tax_number")
  howToPay      String       @default("") @map("how_to_pay")
  closedThrough DateTime?    @map("closed_through") @db.Date
  phone         String       @default("")
  terms         String       @default("")
  logoUrl       String?      @map("logo_url")
  logoSha256 String? @map("logo_sha256")
  suspendedFor  String?      @map("suspended_for")
  createdAt     DateTime     @map("created_at") @db.Timestamptz
  memberships   Membership[]

  phoneIsPublic   Boolean @default(false) @map("phone_is_public")
  addressIsPublic Boolean @default(false) @map("address_is_public")

  @@map("businesses")
}

model Membership {
  id              String    @id @default(uuid()) @db.Uuid
  seq             BigInt    @default(autoincrement())
  businessId      String    @map("business_id") @db.Uuid
  userId          String?   @map("user_id") @db.Uuid
  /// @type core.Role
  role            String
  /// @type core.MembershipStatus
  status          String
  inviteEmail     String?   @map("invite_email")
  inviteHash      String?   @unique @map("invite_hash")
  inviteExpiresAt DateTime? @map("invite_expires_at") @db.Timestamptz
  invitedByUserId String?   @map("invited_by_user_id") @db.Uuid
  createdAt       DateTime  @map("created_at") @db.Timestamptz
  business        Business  @relation(fields: [businessId], references: [id])
  user            User?     @relation(fields: [userId], references: [id])

  @@map("memberships")
}

model Code {
  address   String   @id
  codeHash  String   @map("code_hash")
  tries     Int      @default(0)
  expiresAt DateTime @map("expires_at") @db.Timestamptz

  @@map("codes")
}

model Attempt {
  limitName String     @map("limit_name")
  subject   String
  source    String
  madeAt    DateTime[] @map("made_at") @db.Timestamptz
  expiresAt DateTime   @map("expires_at") @db.Timestamptz

  @@id([limitName, subject, source])
  @@map("attempts")
}
