import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { BADGE_UNLOCK } from "./animations/badgeAnimation";
import { DEDUCTION_SMASH, DEPOSIT_SMASH } from "./animations/smashAnimations";
import { serializeAnimation } from "./lottie/serializeAnimation";

const OUTPUT_DIRECTORY = "assets/animations";

const ANIMATIONS = {
  "deposit-smash.json": DEPOSIT_SMASH,
  "deduction-smash.json": DEDUCTION_SMASH,
  "badge-unlock.json": BADGE_UNLOCK,
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [fileName, animation] of Object.entries(ANIMATIONS)) {
  writeFileSync(join(OUTPUT_DIRECTORY, fileName), serializeAnimation(animation));
}
