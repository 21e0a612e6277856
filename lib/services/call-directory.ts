/** iOS's Call Directory extension, which labels and blocks cellular calls from a list. */
export interface CallDirectoryService {
  /** Whether the user has turned the extension on in Settings. On some phones this never settles. */
  isEnabled(): Promise<boolean>;
  /** Atomically replaces the list that the extension reads. */
  writeEntries(text: string): Promise<void>;
  /** Makes the system load the list. Rejects while the extension is off. */
  reloadExtension(): Promise<void>;
  openSettings(): Promise<void>;
}
