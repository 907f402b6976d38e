// What a server that lives for seconds can do without.
import { setFlagsFromString } from 'node:v8';

// Optimising the embedded database's WebAssembly takes longer than it saves.
setFlagsFromString('--no-wasm-dynamic-tiering');
setFlagsFromString('--no-wasm-tier-up');

// Still bcrypt, at its least cost: tests make hundreds of accounts.
const bcrypt = require('bcrypt');
const { hash } = bcrypt;
bcrypt.hash = (password: string) => hash(password, 4);
