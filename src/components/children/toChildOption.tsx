import type { ChildIdentity } from "../../domain/child";
import { Avatar } from "../common/Avatar";
import type { ChoiceOption } from "../forms/ChoiceChips";

export function toChildOption(child: ChildIdentity): ChoiceOption<string> {
  return { value: child.id, label: child.name, leading: <Avatar child={child} size={28} /> };
}
