import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StackHeader } from "../components/common/StackHeader";

export function BackHeader({ title, trailing }: { title?: string; trailing?: ReactNode }): ReactElement {
  const navigation = useNavigation();
  return <StackHeader title={title} trailing={trailing} onBack={navigation.goBack} />;
}
