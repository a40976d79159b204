import type { ReactElement } from "react";
import type { AvatarIcon } from "../../domain/child";
import { Picture, type PictureSource } from "./Picture";

/** Android decodes a bundled image at full size, and a large one looks jagged when it is drawn small. */
const MAX_SMALL_SIZE = 48;

const SOURCES: Record<AvatarIcon, Record<"small" | "large", PictureSource>> = {
  fox: {
    small: require("../../../assets/pictures/avatars/fox-small.webp"),
    large: require("../../../assets/pictures/avatars/fox-large.webp"),
  },
  frog: {
    small: require("../../../assets/pictures/avatars/frog-small.webp"),
    large: require("../../../assets/pictures/avatars/frog-large.webp"),
  },
  panda: {
    small: require("../../../assets/pictures/avatars/panda-small.webp"),
    large: require("../../../assets/pictures/avatars/panda-large.webp"),
  },
  cat: {
    small: require("../../../assets/pictures/avatars/cat-small.webp"),
    large: require("../../../assets/pictures/avatars/cat-large.webp"),
  },
  rabbit: {
    small: require("../../../assets/pictures/avatars/rabbit-small.webp"),
    large: require("../../../assets/pictures/avatars/rabbit-large.webp"),
  },
  owl: {
    small: require("../../../assets/pictures/avatars/owl-small.webp"),
    large: require("../../../assets/pictures/avatars/owl-large.webp"),
  },
  unicorn: {
    small: require("../../../assets/pictures/avatars/unicorn-small.webp"),
    large: require("../../../assets/pictures/avatars/unicorn-large.webp"),
  },
  dinosaur: {
    small: require("../../../assets/pictures/avatars/dinosaur-small.webp"),
    large: require("../../../assets/pictures/avatars/dinosaur-large.webp"),
  },
  robot: {
    small: require("../../../assets/pictures/avatars/robot-small.webp"),
    large: require("../../../assets/pictures/avatars/robot-large.webp"),
  },
  astronaut: {
    small: require("../../../assets/pictures/avatars/astronaut-small.webp"),
    large: require("../../../assets/pictures/avatars/astronaut-large.webp"),
  },
  wolf: {
    small: require("../../../assets/pictures/avatars/wolf-small.webp"),
    large: require("../../../assets/pictures/avatars/wolf-large.webp"),
  },
  headphones: {
    small: require("../../../assets/pictures/avatars/headphones-small.webp"),
    large: require("../../../assets/pictures/avatars/headphones-large.webp"),
  },
};

export function AvatarPicture({ icon, size }: { icon: AvatarIcon; size: number }): ReactElement {
  return <Picture source={SOURCES[icon][size <= MAX_SMALL_SIZE ? "small" : "large"]} size={size} />;
}
