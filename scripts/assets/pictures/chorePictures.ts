import { fillRect, type Shape } from "../../../src/components/artwork/geometry/shape";
import type { ChoreIcon } from "../../../src/domain/chore";
import { BIN, BROOM, CAR, DISHES, LAUNDRY, TEETH } from "./cleaningChores";
import { BED, HOMEWORK, PET, PLANT, STAR, TOYS } from "./homeChores";
import { COOKING, SHOPPING, TABLE } from "./kitchenChores";
import { definePicture, VIEW_BOX_SIZE } from "./pictureDefinition";

const MAX_SIZE = 104;
const TILE_RADIUS = 28;
const TILE_COLORS = { violet: "#E4DAFF", blue: "#C6E1FF", mint: "#CDF3E1", gold: "#FFEDBD", pink: "#FFDAE9" };

const PICTURES: Record<ChoreIcon, { tileColor: string; shapes: Shape[] }> = {
  bed: { tileColor: TILE_COLORS.violet, shapes: BED },
  toys: { tileColor: TILE_COLORS.pink, shapes: TOYS },
  dishes: { tileColor: TILE_COLORS.mint, shapes: DISHES },
  table: { tileColor: TILE_COLORS.gold, shapes: TABLE },
  bin: { tileColor: TILE_COLORS.blue, shapes: BIN },
  pet: { tileColor: TILE_COLORS.mint, shapes: PET },
  plant: { tileColor: TILE_COLORS.gold, shapes: PLANT },
  laundry: { tileColor: TILE_COLORS.pink, shapes: LAUNDRY },
  broom: { tileColor: TILE_COLORS.violet, shapes: BROOM },
  car: { tileColor: TILE_COLORS.blue, shapes: CAR },
  homework: { tileColor: TILE_COLORS.pink, shapes: HOMEWORK },
  teeth: { tileColor: TILE_COLORS.blue, shapes: TEETH },
  cooking: { tileColor: TILE_COLORS.gold, shapes: COOKING },
  shopping: { tileColor: TILE_COLORS.mint, shapes: SHOPPING },
  star: { tileColor: TILE_COLORS.violet, shapes: STAR },
};

export const CHORE_PICTURES = Object.entries(PICTURES).map(([icon, { tileColor, shapes }]) => {
  const tile = fillRect(0, 0, VIEW_BOX_SIZE, VIEW_BOX_SIZE, TILE_RADIUS, tileColor);
  return definePicture(`chores/${icon}`, MAX_SIZE, [tile, ...shapes]);
});
