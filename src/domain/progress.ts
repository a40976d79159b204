/** Receives the completed part of bulk work, from 0 to 1. The work awaits it, which lets the progress paint. */
export type ProgressListener = (ratio: number) => Promise<void>;
