import type { WishIcon } from "../../domain/wishItem";
import type { Tone } from "../../theme/colors";
import type { IconName } from "../common/Icon";

export const WISH_ICON_STYLES: Record<WishIcon, { label: string; icon: IconName; tone: Tone }> = {
  gift: { label: "Present", icon: "gift", tone: "violet" },
  game: { label: "Game", icon: "game-controller", tone: "blue" },
  art: { label: "Art", icon: "color-palette", tone: "pink" },
  book: { label: "Book", icon: "book", tone: "mint" },
  bike: { label: "Bike", icon: "bicycle", tone: "gold" },
  ball: { label: "Ball", icon: "football", tone: "mint" },
  music: { label: "Music", icon: "headset", tone: "pink" },
  rocket: { label: "Rocket", icon: "rocket", tone: "gold" },
  clothes: { label: "Clothes", icon: "shirt", tone: "blue" },
  phone: { label: "Phone", icon: "phone-portrait", tone: "violet" },
  pet: { label: "Pet", icon: "paw", tone: "pink" },
  ticket: { label: "Ticket", icon: "ticket", tone: "blue" },
};
