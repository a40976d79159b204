import badgeUnlock from "../../assets/animations/badge-unlock.json";
import deductionSmash from "../../assets/animations/deduction-smash.json";
import depositSmash from "../../assets/animations/deposit-smash.json";
import { BADGE_UNLOCK } from "../../scripts/assets/animations/badgeAnimation";
import { DEDUCTION_SMASH, DEPOSIT_SMASH } from "../../scripts/assets/animations/smashAnimations";
import { serializeAnimation } from "../../scripts/assets/lottie/serializeAnimation";

/** The elements of every array stored under one of `keys`, at any depth. */
function collectElements(value: unknown, keys: string[]): Record<string, unknown>[] {
  if (typeof value !== "object" || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    ...(keys.includes(key) ? child : []),
    ...collectElements(child, keys),
  ]);
}

describe.each([
  { name: "deposit-smash.json", file: depositSmash, definition: DEPOSIT_SMASH },
  { name: "deduction-smash.json", file: deductionSmash, definition: DEDUCTION_SMASH },
  { name: "badge-unlock.json", file: badgeUnlock, definition: BADGE_UNLOCK },
])("$name", ({ file, definition }) => {
  const layers = collectElements(file, ["layers"]);
  const shapes = collectElements(file, ["shapes", "it"]);

  it("equals the output of its generator", () => {
    expect(file).toEqual(JSON.parse(serializeAnimation(definition)));
  });

  it("has ty as the first key of every layer and shape, as lottie-android requires", () => {
    const firstKeys = [...layers, ...shapes].map((element) => Object.keys(element)[0]);

    expect(new Set(firstKeys)).toEqual(new Set(["ty"]));
  });

  it("has ip, op and st on every layer, as lottie-ios requires", () => {
    const valueTypes = layers.flatMap(({ ip, op, st }) => [typeof ip, typeof op, typeof st]);

    expect(new Set(valueTypes)).toEqual(new Set(["number"]));
  });

  it("uses only shape types that both native players support", () => {
    const supportedTypes = ["gr", "sh", "el", "rc", "fl", "gf", "st", "tr"];

    expect(supportedTypes).toEqual(expect.arrayContaining(shapes.map(({ ty }) => ty)));
  });

  it("lasts less than 2 seconds", () => {
    expect(file.op / file.fr).toBeLessThan(2);
  });

  it("is smaller than 60 KB", () => {
    expect(JSON.stringify(file).length).toBeLessThan(60_000);
  });
});
