import { randomInt } from 'node:crypto';

export const newPhone = () => `+1202${randomInt(2_000_000, 10_000_000)}`;

export const codeIn = (text: string) => /code (\d{6})/.exec(text)[1];

/** The latest code that a trial server printed for this email address or phone number. */
export const printedCode = async (server, address: string) =>
  codeIn((await server.printed()).filter((line) => line.includes(address)).at(-1));

export async function markVerified(server, account) {
  await server.sql('UPDATE users SET email_verified = true WHERE id = $1', [account.id]);
  return account;
}
