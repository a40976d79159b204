import type { ReactElement } from "react";
import { Avatar } from "../../components/common/Avatar";
import { Row } from "../../components/common/Flex";
import { IconButton } from "../../components/common/IconButton";
import { MenuSheet, type MenuAction } from "../../components/common/MenuSheet";
import { TabHeader } from "../../components/common/TabHeader";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useLogOut } from "../../hooks/useLogOut";
import { useQuery } from "../../hooks/useQuery";
import { hasChildPin } from "../../services/auth/pins";
import type { ChildOverview } from "../../services/children/childQueries";
import { CHILD_LABELS } from "../../text/ageViewLabels";

export function ChildHomeHeader({ child, ageView }: ChildOverview): ReactElement {
  const logOut = useLogOut();
  const pinMenu = useDisclosure();
  const buttons = (
    <Row gap="sm">
      <IconButton icon="lock-closed-outline" accessibilityLabel="My PIN" onPress={pinMenu.openSheet} />
      <IconButton icon="swap-horizontal" accessibilityLabel="Switch profile" onPress={logOut} />
    </Row>
  );
  return (
    <>
      <TabHeader
        title={CHILD_LABELS[ageView].formatGreeting(child.name)}
        leading={!useCompactLayout().isNarrow && <Avatar child={child} size={50} />}
        trailing={buttons}
      />
      {pinMenu.isOpen && <PinMenu childId={child.id} onClose={pinMenu.closeSheet} />}
    </>
  );
}

function PinMenu({ childId, onClose }: { childId: string; onClose(): void }): ReactElement {
  const { navigate } = useAppNavigation();
  const hasPin = useQuery(hasChildPin, childId);
  const chooseAction: MenuAction = {
    label: hasPin ? "Change my PIN" : "Set a PIN",
    description: "Keeps your pot private",
    icon: "lock-closed",
    onPress: () => navigate("ChildPin", { childId, isRemoval: false }),
  };
  const removeAction: MenuAction = {
    label: "Remove my PIN",
    icon: "lock-open",
    onPress: () => navigate("ChildPin", { childId, isRemoval: true }),
  };
  return (
    <MenuSheet
      title="My PIN"
      actions={hasPin ? [chooseAction, removeAction] : [chooseAction]}
      onClose={onClose}
    />
  );
}
