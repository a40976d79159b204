import { isHiddenFromAccessibility, render, screen } from "@testing-library/react-native";
import Svg, { RadialGradient } from "react-native-svg";
import { getStackCounts } from "../../src/components/artwork/geometry/coinPile";
import { Piggy } from "../../src/components/artwork/Piggy";

describe("Piggy", () => {
  it("is hidden from screen readers", () => {
    render(<Piggy size={100} />);

    expect(isHiddenFromAccessibility(screen.UNSAFE_getByType(Svg))).toBe(true);
  });

  it("gives each instance its own gradient id", () => {
    render(
      <>
        <Piggy size={100} />
        <Piggy size={100} />
      </>,
    );

    const gradientIds = screen.UNSAFE_getAllByType(RadialGradient).map(({ props }) => props.id);

    expect(new Set(gradientIds).size).toBe(2);
  });
});

describe("getStackCounts", () => {
  it.each([
    [-1, { left: 0, center: 0, right: 0 }],
    [1, { left: 0, center: 1, right: 0 }],
    [8, { left: 3, center: 4, right: 1 }],
    [30, { left: 10, center: 13, right: 7 }],
    [500, { left: 10, center: 13, right: 7 }],
  ])("splits coinCount %d into %j", (coinCount, expectedCounts) => {
    expect(getStackCounts(coinCount)).toEqual(expectedCounts);
  });
});
