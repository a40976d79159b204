import { createContext, useContext } from "react";
import { Dimensions, type ScaledSize } from "react-native";

export const WindowSizeContext = createContext(Dimensions.get("window"));

/** Shares the app's one subscription, where `useWindowDimensions` would add several for each row of a list. */
export function useWindowSize(): ScaledSize {
  return useContext(WindowSizeContext);
}
