import { useNavigation } from "@react-navigation/native";
import { useToast } from "./useToast";

/** Returns a function that leaves the screen and confirms with `message`. */
export function useCloseWithToast(message: string): () => void {
  const navigation = useNavigation();
  const { showToast } = useToast();
  return () => {
    navigation.goBack();
    showToast(message);
  };
}
