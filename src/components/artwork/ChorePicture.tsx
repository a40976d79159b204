import type { ReactElement } from "react";
import type { ChoreIcon } from "../../domain/chore";
import { Picture, type PictureSource } from "./Picture";

const SOURCES: Record<ChoreIcon, PictureSource> = {
  bed: require("../../../assets/pictures/chores/bed.webp"),
  toys: require("../../../assets/pictures/chores/toys.webp"),
  dishes: require("../../../assets/pictures/chores/dishes.webp"),
  table: require("../../../assets/pictures/chores/table.webp"),
  bin: require("../../../assets/pictures/chores/bin.webp"),
  pet: require("../../../assets/pictures/chores/pet.webp"),
  plant: require("../../../assets/pictures/chores/plant.webp"),
  laundry: require("../../../assets/pictures/chores/laundry.webp"),
  broom: require("../../../assets/pictures/chores/broom.webp"),
  car: require("../../../assets/pictures/chores/car.webp"),
  homework: require("../../../assets/pictures/chores/homework.webp"),
  teeth: require("../../../assets/pictures/chores/teeth.webp"),
  cooking: require("../../../assets/pictures/chores/cooking.webp"),
  shopping: require("../../../assets/pictures/chores/shopping.webp"),
  star: require("../../../assets/pictures/chores/star.webp"),
};

export function ChorePicture({ icon, size }: { icon: ChoreIcon; size: number }): ReactElement {
  return <Picture source={SOURCES[icon]} size={size} />;
}
