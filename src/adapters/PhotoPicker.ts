export interface PhotoPicker {
  /** Resolves to a temporary URI, or null when cancelled. Rejects when the library is unavailable. */
  pickPhoto(): Promise<string | null>;
  /** The temporary URI of a photo chosen while Android destroyed the activity, at most once. */
  getPendingPhoto(): Promise<string | null>;
}
