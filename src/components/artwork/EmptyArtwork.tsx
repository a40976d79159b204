import { memo, type ReactElement } from "react";
import { Drawing } from "./Drawing";
import {
  CALENDAR,
  GIFT,
  LARGE_BROOM,
  MAGNIFIER,
  NOTEBOOK,
  PIGLET,
  SPEECH_BUBBLE,
  TRAFFIC_CONE,
  TRAY,
} from "./geometry/emptyStateObjects";
import { BACKDROP, LIGHT_VIOLET, YELLOW } from "./geometry/palette";
import { createPiggy, type PiggyMood } from "./geometry/piggy";
import { fillPath, transformShapes, type Shape } from "./geometry/shape";
import { fillSparkle } from "./geometry/symbols";

const SCENES = {
  family: { mood: "happy", object: PIGLET },
  ledger: { mood: "happy", object: NOTEBOOK },
  inbox: { mood: "sleeping", object: TRAY },
  chores: { mood: "joyful", object: LARGE_BROOM },
  wishlist: { mood: "joyful", object: GIFT },
  allowance: { mood: "happy", object: CALENDAR },
  requests: { mood: "happy", object: SPEECH_BUBBLE },
  search: { mood: "happy", object: MAGNIFIER },
  error: { mood: "worried", object: TRAFFIC_CONE },
} satisfies Record<string, { mood: PiggyMood; object: Shape[] }>;

export type EmptySubject = keyof typeof SCENES;

const BACKGROUND = [
  fillPath("M160 22c72 0 132 48 132 128 0 84-62 130-146 130C66 280 8 238 8 164 8 84 78 22 160 22z", BACKDROP),
  fillSparkle(172, 54, 10, YELLOW),
  fillSparkle(198, 72, 6, LIGHT_VIOLET),
];

interface EmptyArtworkProps {
  subject: EmptySubject;
  size: number;
}

export const EmptyArtwork = memo(function EmptyArtwork({ subject, size }: EmptyArtworkProps): ReactElement {
  const { mood, object } = SCENES[subject];
  const shapes = [
    ...BACKGROUND,
    transformShapes({ x: 68, y: 44, scale: 0.94 }, createPiggy(mood)),
    transformShapes({ x: 68, y: 244 }, object),
  ];
  return <Drawing shapes={shapes} viewBoxSize={300} size={size} />;
});
