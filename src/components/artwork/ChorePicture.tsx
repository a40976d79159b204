import { memo, type ReactElement } from "react";
import type { ChoreIcon } from "../../domain/chore";
import { Drawing } from "./Drawing";
import { BIN, BROOM, CAR, DISHES, LAUNDRY, TEETH } from "./geometry/cleaningChores";
import { BED, HOMEWORK, PET, PLANT, STAR, TOYS } from "./geometry/homeChores";
import { COOKING, SHOPPING, TABLE } from "./geometry/kitchenChores";
import { fillRect, type Shape } from "./geometry/shape";

const VIEW_BOX_SIZE = 100;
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

interface ChorePictureProps {
  icon: ChoreIcon;
  size: number;
}

export const ChorePicture = memo(function ChorePicture({ icon, size }: ChorePictureProps): ReactElement {
  const { tileColor, shapes } = PICTURES[icon];
  const tile = fillRect(0, 0, VIEW_BOX_SIZE, VIEW_BOX_SIZE, TILE_RADIUS, tileColor);
  return <Drawing shapes={[tile, ...shapes]} viewBoxSize={VIEW_BOX_SIZE} size={size} />;
});
