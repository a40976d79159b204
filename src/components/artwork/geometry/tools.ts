import { BROWN, DARK_PINK, GOLD, INK, RED, YELLOW } from "./palette";
import { fillPath, fillRect, fillRoundedPath, strokePath, type Shape } from "./shape";

export const UPRIGHT_BROOM: Shape[] = [
  strokePath("M0-42V0", BROWN, 6),
  fillRoundedPath("M-9 2H9l8 26c-10 3-24 3-34 0z", YELLOW, 2),
  strokePath("M-6 15l-3 14M0 15v15M6 15l3 14", GOLD, 2.4),
  fillRect(-12.5, -3, 25, 10, 4, RED),
];

export const PENCIL: Shape[] = [
  fillRect(-5, -28, 10, 12, 3.5, DARK_PINK),
  fillRect(-5, -21, 10, 35, 0, GOLD),
  fillRect(-5, -21, 4.5, 35, 0, YELLOW),
  fillPath("M-5 14H5L0 25z", "#F2C48F"),
  fillRoundedPath("M-1.4 21h2.8L0 24.5z", INK, 0.6),
];
