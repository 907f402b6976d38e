generator client {
  provider            = "prisma-client"
  output              = "../../src/database/generated"
  moduleFormat        = "cjs"
  importFileExtension = ""
  compilerBuild       = "small"
}

datasource db {
  provider = "postgresql"
}
