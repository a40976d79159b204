import { act, renderHook } from "@testing-library/react-native";
import { useProgress } from "../../src/hooks/useProgress";

function waitForTimeout(durationMs: number) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

it.each([
  [100, 0],
  [1500, 0.4],
  [3000, null],
])(
  "after %i ms of a two-second task that reports 0.4 halfway, has the ratio %p",
  async (elapsedMs, expectedRatio) => {
    const { result } = renderHook(useProgress);

    await act(async () => {
      void result.current.trackProgress(async (onProgress) => {
        await waitForTimeout(1000);
        await onProgress(0.4);
        await waitForTimeout(1000);
      });
      await jest.advanceTimersByTimeAsync(elapsedMs);
    });

    expect(result.current.ratio).toBe(expectedRatio);
  },
);
