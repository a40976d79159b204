import { useState } from "react";

const INITIAL_LIMIT = 5;
const LIMIT_INCREMENT = 20;

/** The row limit of a history list with a "Show more" button. */
export function useGrowingLimit(): [limit: number, increaseLimit: () => void] {
  const [limit, setLimit] = useState(INITIAL_LIMIT);
  return [limit, () => setLimit(limit + LIMIT_INCREMENT)];
}
