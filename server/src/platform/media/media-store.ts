/** Keeps files under paths such as `requests/{id}/{file}`, which the server alone makes. */
export interface MediaStore {
  /** Once this resolves, the whole file is stored. */
  write(path: string, bytes: Buffer): Promise<void>;
  read(path: string): Promise<Buffer>;
  /** Removing a file that is not there is no error. */
  remove(path: string): Promise<void>;
}
