export const DEMO_PIN = "2468";
