export interface FileService {
  /** Offers `text` as a file through the system's share sheet. Resolves also when dismissed. */
  shareTextFile(file: { name: string; mimeType: string; text: string }): Promise<void>;
  /** Returns the absolute path of `name` in the app's cache directory. */
  getTemporaryPath(name: string): string;
  /** Has no effect when `path` does not exist. */
  deleteFile(path: string): Promise<void>;
}
