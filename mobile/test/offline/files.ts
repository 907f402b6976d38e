/** Stands in for the part of expo-file-system that the queue uses. */
export const files = new Set<string>();

class Entry {
  readonly uri: string;

  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  private get held() {
    return [...files].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.held.length > 0;
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  list() {
    return this.held.map((uri) => new Entry(this, uri.slice(this.uri.length).split('/')[1]));
  }

  create() {}

  async copy(to: Entry) {
    if (!this.exists) throw new Error('No such file');
    files.add(to.uri);
  }

  delete() {
    this.held.forEach((uri) => files.delete(uri));
  }
}

export const Paths = {
  document: new Entry('file:///documents'),
  cache: new Entry('file:///cache'),
};
export { Entry as Directory, Entry as File };
