import { useState } from "react";
import type { ProgressListener } from "../domain/progress";
import { yieldToEventLoop } from "../domain/yieldToEventLoop";

/** Lets the progress indicator paint before the work blocks the JavaScript thread. */
const FIRST_PAINT_DELAY_MS = 50;
const UPDATE_INTERVAL_MS = 100;

interface Progress {
  /** Null while no work is running. */
  ratio: number | null;
  trackProgress<Result>(task: (onProgress: ProgressListener) => Result | Promise<Result>): Promise<Result>;
}

export function useProgress(): Progress {
  const [ratio, setRatio] = useState<number | null>(null);

  async function trackProgress<Result>(
    task: (onProgress: ProgressListener) => Result | Promise<Result>,
  ): Promise<Result> {
    setRatio(0);
    await new Promise((resolve) => setTimeout(resolve, FIRST_PAINT_DELAY_MS));
    let lastUpdateTime = performance.now();
    try {
      return await task(async (newRatio) => {
        if (performance.now() - lastUpdateTime < UPDATE_INTERVAL_MS) return;
        setRatio(newRatio);
        await yieldToEventLoop();
        lastUpdateTime = performance.now();
      });
    } finally {
      setRatio(null);
    }
  }

  return { ratio, trackProgress };
}
