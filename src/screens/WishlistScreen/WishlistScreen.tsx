import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { Button, type ButtonAction } from "../../components/common/Button";
import { EmptyState } from "../../components/common/EmptyState";
import { IconButton } from "../../components/common/IconButton";
import { Screen } from "../../components/common/Screen";
import { TabHeader } from "../../components/common/TabHeader";
import { BoughtWishRow } from "../../components/wishlist/BoughtWishRow";
import { WishCard } from "../../components/wishlist/WishCard";
import type { WishItem } from "../../domain/wishItem";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useIsParent } from "../../hooks/useIsParent";
import type { ScreenProps } from "../../navigation/routes";
import { LIST_CONTENT_STYLE } from "../../theme/layout";
import { ChildScopedHeader } from "../common/ChildScopedHeader";
import { RemoveWishSheet } from "../common/RemoveWishSheet";
import { useWishlistScreen, type WishlistRow } from "./useWishlistScreen";

export function WishlistScreen({ route }: ScreenProps<"Wishlist">): ReactElement {
  const { childId } = route.params;
  const { navigate } = useAppNavigation();
  const { child, ageView, rows, getWishAction } = useWishlistScreen(childId);
  const [removalItem, setRemovalItem] = useState<WishItem | null>(null);
  const linkAction: ButtonAction = {
    label: "Add from link",
    icon: "link",
    onPress: () => navigate("WishLink", { childId }),
  };
  const manualAction: ButtonAction = {
    label: "Add by hand",
    icon: "create-outline",
    onPress: () => navigate("WishForm", { childId }),
  };

  function renderRow(row: WishlistRow): ReactElement {
    const { wishItem } = row;
    if (row.kind === "bought") return <BoughtWishRow {...row} onRemove={() => setRemovalItem(wishItem)} />;
    return (
      <WishCard
        wish={row}
        child={child}
        ageView={ageView}
        action={getWishAction(row)}
        onEdit={() => navigate("WishForm", { childId, wishItem })}
      />
    );
  }

  const header = useIsParent() ? (
    <ChildScopedHeader
      childId={childId}
      title="Wishlist"
      trailing={
        rows.length > 0 && (
          <IconButton icon="link" accessibilityLabel={linkAction.label} onPress={linkAction.onPress} />
        )
      }
    />
  ) : (
    <TabHeader title="Wishlist" trailing={rows.length > 0 && <Button {...linkAction} size="small" />} />
  );
  if (rows.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          subject="wishlist"
          title="No wishes yet"
          message="Paste a link from a shop, and we'll fill in the picture and price."
          action={linkAction}
          secondaryAction={manualAction}
        />
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false} header={header}>
      <FlashList
        data={rows}
        keyExtractor={(row) => row.wishItem.id}
        getItemType={(row) => row.kind}
        renderItem={({ item }) => renderRow(item)}
        ListFooterComponent={<Button {...manualAction} variant="text" />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
      {removalItem && (
        <RemoveWishSheet
          wishItem={removalItem}
          onRemoved={() => setRemovalItem(null)}
          onClose={() => setRemovalItem(null)}
        />
      )}
    </Screen>
  );
}
