export interface StoredFile {
  name: string;
  bytes: number;
  savedAt: number;
}

/** One folder of the app's own files. Contents are in base64. Store names only: an iPhone moves the folder at each update. */
export interface Folder {
  list(): Promise<StoredFile[]>;
  /** Moves in a temporary file, such as a picker's. */
  adopt(uri: string, name: string): Promise<void>;
  /** Makes a new file, whole or not at all. */
  write(name: string, contents: string): Promise<void>;
  read(name: string): Promise<string>;
  remove(name: string): Promise<void>;
  /** An address for an Image, or null if there is no such file. */
  locate(name: string): Promise<string | null>;
}
