import type { ReactElement, ReactNode } from "react";
import { useIsParent } from "../../hooks/useIsParent";
import { useQuery } from "../../hooks/useQuery";
import { BackHeader } from "../../navigation/BackHeader";
import { getAuthorizedChild } from "../../services/children/childQueries";

interface ChildScopedHeaderProps {
  childId: string;
  title: string;
  trailing?: ReactNode;
}

/** In a parent session, prefixes `title` with the child's name. */
export function ChildScopedHeader({ childId, title, trailing }: ChildScopedHeaderProps): ReactElement {
  const child = useQuery(getAuthorizedChild, childId);
  return (
    <BackHeader
      title={useIsParent() ? `${child.name}'s ${title.toLowerCase()}` : title}
      trailing={trailing}
    />
  );
}
