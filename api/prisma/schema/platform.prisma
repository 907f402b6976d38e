generator client {
  provider            = "prisma-client"
  output              = "../../src/database/generated"
  moduleFormat        = "cjs"
  importFileExtension = ""
}

datasource db {
  provider = "postgresql"
}
