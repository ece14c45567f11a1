/** A file that the user chose. Its size is known before it is read. */
export interface PickedFile {
  size: number;
  bytes(): Promise<Uint8Array>;
  /** Removes any copy that picking made. */
  release(): void;
}
