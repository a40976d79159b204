import type { ReactElement } from "react";
import type { AvatarIcon } from "../../domain/child";
import { Picture, type PictureSource } from "./Picture";

const SOURCES: Record<AvatarIcon, PictureSource> = {
  fox: require("../../../assets/pictures/avatars/fox.webp"),
  frog: require("../../../assets/pictures/avatars/frog.webp"),
  panda: require("../../../assets/pictures/avatars/panda.webp"),
  cat: require("../../../assets/pictures/avatars/cat.webp"),
  rabbit: require("../../../assets/pictures/avatars/rabbit.webp"),
  owl: require("../../../assets/pictures/avatars/owl.webp"),
  unicorn: require("../../../assets/pictures/avatars/unicorn.webp"),
  dinosaur: require("../../../assets/pictures/avatars/dinosaur.webp"),
  robot: require("../../../assets/pictures/avatars/robot.webp"),
  astronaut: require("../../../assets/pictures/avatars/astronaut.webp"),
  wolf: require("../../../assets/pictures/avatars/wolf.webp"),
  headphones: require("../../../assets/pictures/avatars/headphones.webp"),
};

export function AvatarPicture({ icon, size }: { icon: AvatarIcon; size: number }): ReactElement {
  return <Picture source={SOURCES[icon]} size={size} />;
}
