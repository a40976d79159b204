import type { Chore } from "../../domain/chore";

interface ChoreTemplate extends Pick<Chore, "title" | "icon" | "repeat"> {
  /** The reward, in multiples of `getCoinMinor`. */
  coinCount: number;
}

export const CHORE_TEMPLATES: ChoreTemplate[] = [
  { title: "Tidy the toys", icon: "toys", repeat: "daily", coinCount: 0.5 },
  { title: "Make the bed", icon: "bed", repeat: "daily", coinCount: 0.25 },
  { title: "Feed the pet", icon: "pet", repeat: "daily", coinCount: 0.5 },
  { title: "Wash the dishes", icon: "dishes", repeat: "daily", coinCount: 1 },
  { title: "Take out the bins", icon: "bin", repeat: "weekly", coinCount: 1 },
  { title: "Water the plants", icon: "plant", repeat: "weekly", coinCount: 0.5 },
  { title: "Wash the car", icon: "car", repeat: "none", coinCount: 5 },
];
