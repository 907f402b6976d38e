/** Plain lines for the person at the server's console, such as a trial server's mail and texts. */
export class Printer {
  print(line: string): void {
    console.log(line);
  }
}
