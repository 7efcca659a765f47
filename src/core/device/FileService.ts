/** A file that the user chose. It may be remote, so nothing is read until a method is called. */
export interface PickedFile {
  /** Null when the file's provider does not report it. */
  byteCount: number | null;
  /** Returns the first `byteCount` bytes, or all bytes of a shorter file. */
  readPrefix(byteCount: number): Promise<Uint8Array>;
  copyTo(path: string): Promise<void>;
}

export interface FileService {
  /** Offers `text` as a file through the system's share sheet. Resolves also when dismissed. */
  shareTextFile(file: { name: string; mimeType: string; text: string }): Promise<void>;
  /**
   * Copies the file at `path` to a destination that the user chooses in the system's dialog.
   * Returns the name that the user gave it, or null when the dialog is dismissed.
   */
  saveFile(file: { path: string; name: string; mimeType: string }): Promise<string | null>;
  /** Opens the system's dialog for a file of any type. Returns null when it is dismissed. */
  pickFile(): Promise<PickedFile | null>;
  /** Returns the absolute path of `name` in the app's cache directory. */
  getTemporaryPath(name: string): string;
  getByteCount(path: string): Promise<number>;
  /** Has no effect when `path` does not exist. */
  deleteFile(path: string): Promise<void>;
}
