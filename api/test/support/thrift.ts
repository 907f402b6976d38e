// Still bcrypt, at its least cost: tests make hundreds of accounts.
const bcrypt = require('bcrypt');
const { hash } = bcrypt;
bcrypt.hash = (password: string) => hash(password, 4);
