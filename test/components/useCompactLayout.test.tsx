import { renderHook } from "@testing-library/react-native";
import { useCompactLayout } from "../../src/hooks/useCompactLayout";
import { WindowSizeContext } from "../../src/hooks/useWindowSize";

describe("useCompactLayout in a 390 by 844 window", () => {
  it.each([
    [1, { isNarrow: false, isShort: false, hasLargeText: false }],
    [1.15, { isNarrow: true, isShort: false, hasLargeText: false }],
    [2, { isNarrow: true, isShort: true, hasLargeText: true }],
  ])("at fontScale %d returns %j", (fontScale, expectedLayout) => {
    const windowSize = { width: 390, height: 844, scale: 3, fontScale };

    const { result } = renderHook(useCompactLayout, {
      wrapper: ({ children }) => <WindowSizeContext value={windowSize}>{children}</WindowSizeContext>,
    });

    expect(result.current).toEqual(expectedLayout);
  });
});
