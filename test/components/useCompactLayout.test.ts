import { renderHook } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { useCompactLayout } from "../../src/hooks/useCompactLayout";

describe("useCompactLayout in a 390 by 844 window", () => {
  it.each([
    [1, { isNarrow: false, isShort: false, hasLargeText: false }],
    [1.15, { isNarrow: true, isShort: false, hasLargeText: false }],
    [2, { isNarrow: true, isShort: true, hasLargeText: true }],
  ])("at fontScale %d returns %j", (fontScale, expectedLayout) => {
    jest.spyOn(Dimensions, "get").mockReturnValue({ width: 390, height: 844, scale: 3, fontScale });

    expect(renderHook(useCompactLayout).result.current).toEqual(expectedLayout);
  });
});
