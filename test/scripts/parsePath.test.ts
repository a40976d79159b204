import { parsePath } from "../../scripts/assets/lottie/parsePath";

describe("parsePath", () => {
  it.each([
    ["absolute lines", "M1 2L3 4H9V7", "1,2 3,4 9,4 9,7"],
    ["relative lines", "M1 2l2 2h6v3", "1,2 3,4 9,4 9,7"],
    ["implicit lines after a move", "M1 2 3 4 5 6", "1,2 3,4 5,6"],
    ["numbers without separators", "M0-9.5l6.5.5", "0,-9.5 6.5,-9"],
  ])("parses %s", (_description, pathData, expectedVertices) => {
    expect(parsePath(pathData).map(({ v }) => v.join(" "))).toEqual([expectedVertices]);
  });

  it("stores control points relative to their vertices", () => {
    const [contour] = parsePath("M10 10c1 2 7 6 10 10");

    expect([contour?.o[0], contour?.i[1]]).toEqual([
      [1, 2],
      [-3, -4],
    ]);
  });

  it("closes only the subpaths that end in z", () => {
    expect(parsePath("M0 0h5v5zM9 9h5").map(({ c }) => c)).toEqual([true, false]);
  });

  it("rejects an unsupported command", () => {
    expect(() => parsePath("M0 0q1 1 2 0")).toThrow("Unsupported command q");
  });
});
