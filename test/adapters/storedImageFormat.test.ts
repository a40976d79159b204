import { getStoredImageSize } from "../../src/adapters/storedImageFormat";

describe("getStoredImageSize", () => {
  it.each([
    [4032, 3024, 640, 480],
    [3024, 4032, 480, 640],
    [300, 200, 300, 200],
    [5000, 1, 640, 1],
  ])("stores %i x %i as %i x %i", (width, height, expectedWidth, expectedHeight) => {
    expect(getStoredImageSize({ width, height })).toEqual({ width: expectedWidth, height: expectedHeight });
  });
});
