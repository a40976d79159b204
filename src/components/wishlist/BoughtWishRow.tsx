import type { ReactElement } from "react";
import { isPriced, type WishItem } from "../../domain/wishItem";
import { useFormatter } from "../../hooks/useFormatter";
import { CardRow } from "../common/CardRow";
import { Column } from "../common/Flex";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { ListRow } from "../common/ListRow";
import { SectionHeader } from "../common/SectionHeader";
import { WishPicture } from "./WishPicture";

interface BoughtWishRowProps {
  wishItem: WishItem;
  isFirst: boolean;
  isLast: boolean;
  onRemove(): void;
}

export function BoughtWishRow({ wishItem, isFirst, isLast, onRemove }: BoughtWishRowProps): ReactElement {
  const { formatMoney } = useFormatter();
  return (
    <Column>
      {isFirst && <SectionHeader title="Bought" />}
      <CardRow isFirst={isFirst} isLast={isLast}>
        <ListRow
          title={wishItem.title}
          subtitle={isPriced(wishItem) ? formatMoney(wishItem.priceMinor) : undefined}
          leading={<WishPicture wishItem={wishItem} size={52} />}
          trailing={<Icon name="checkmark-circle" size={24} color="mint" />}
          actions={
            <IconButton
              icon="trash-outline"
              variant="plain"
              accessibilityLabel={`Delete ${wishItem.title}`}
              onPress={onRemove}
            />
          }
        />
      </CardRow>
    </Column>
  );
}
