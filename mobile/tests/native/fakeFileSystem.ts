// The part of expo-file-system that the app uses. jest-expo's own mock stores nothing.

export const fileContents = new Map<string, Uint8Array>();
const directoryUris = new Set<string>();

export const Paths = { cache: 'cache' };

class Entry {
  readonly uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments
      .map((segment) => (segment instanceof Entry ? segment.uri : segment))
      .join('/');
  }
}

export class Directory extends Entry {
  get exists(): boolean {
    return directoryUris.has(this.uri);
  }

  create(): void {
    if (this.exists) throw new Error(`directory ${this.uri} exists`);
    directoryUris.add(this.uri);
  }

  delete(): void {
    if (!directoryUris.delete(this.uri)) throw new Error(`directory ${this.uri} does not exist`);
    for (const uri of fileContents.keys()) {
      if (uri.startsWith(`${this.uri}/`)) fileContents.delete(uri);
    }
  }
}

export class File extends Entry {
  create(): void {
    if (fileContents.has(this.uri)) throw new Error(`file ${this.uri} exists`);
    this.write(new Uint8Array());
  }

  write(bytes: Uint8Array): void {
    fileContents.set(this.uri, bytes);
  }

  move(destination: File): void {
    const bytes = fileContents.get(this.uri);
    if (!bytes) throw new Error(`file ${this.uri} does not exist`);
    destination.write(bytes);
    fileContents.delete(this.uri);
  }
}
