import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { AgeView, Child } from "../../domain/child";
import { isAffordable, isPriced } from "../../domain/wishItem";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { useFormatter } from "../../hooks/useFormatter";
import type { ActiveWish } from "../../services/wishes/wishQueries";
import { CHILD_LABELS } from "../../text/ageViewLabels";
import { describeDueDateCount, describeRemainder } from "../../text/wishLabels";
import { AppText } from "../common/AppText";
import { Column, Row, SplitRow } from "../common/Flex";
import { StatusPill } from "../common/StatusPill";
import { WishPicture } from "./WishPicture";
import { WishProgressBar, WishProgressCoins } from "./WishProgress";

interface WishSummaryProps {
  wish: ActiveWish;
  child: Child;
  ageView: AgeView;
  pictureSize: number;
}

/** The picture, price, progress and status of an active wish. It contains no control. */
export function WishSummary({ wish, child, ageView, pictureSize }: WishSummaryProps): ReactElement {
  const { formatMoney } = useFormatter();
  const { isNarrow } = useCompactLayout();
  const { wishItem } = wish;
  return (
    <Column>
      <Row>
        <WishPicture wishItem={wishItem} size={isNarrow ? 60 : pictureSize} />
        <Column gap="sm" isFilling>
          <SplitRow>
            <AppText
              variant={ageView === "young" ? "heading" : "bodyStrong"}
              numberOfLines={3}
              style={styles.title}
            >
              {wishItem.title}
            </AppText>
            {isPriced(wishItem) && <AppText variant="subheading">{formatMoney(wishItem.priceMinor)}</AppText>}
          </SplitRow>
          {isPriced(wishItem) && ageView !== "young" && <WishProgressBar wishItem={wishItem} child={child} />}
          <WishStatusLine wish={wish} child={child} ageView={ageView} />
        </Column>
      </Row>
      {isPriced(wishItem) && ageView === "young" && <WishProgressCoins wishItem={wishItem} child={child} />}
    </Column>
  );
}

function WishStatusLine({ wish, child, ageView }: Omit<WishSummaryProps, "pictureSize">): ReactElement {
  const formatter = useFormatter();
  const { wishItem, forecast, pendingRequest } = wish;
  const waitingPill = pendingRequest && (
    <StatusPill label={CHILD_LABELS[ageView].waitingLabel} tone="gold" icon="hourglass" />
  );
  if (!isPriced(wishItem)) {
    return waitingPill || <StatusPill label="Add the price" tone="violet" icon="pricetag" />;
  }
  return (
    <Column gap="xs">
      {isAffordable(wishItem, child.balanceMinor) ? (
        <StatusPill label="Ready to buy!" tone="mint" icon="sparkles" />
      ) : (
        <View>
          <AppText variant="caption" color="muted">
            {describeRemainder(wishItem.priceMinor - child.balanceMinor, forecast, formatter)}
          </AppText>
          {forecast && (
            <AppText variant="captionStrong" color="violet">
              {describeDueDateCount(forecast)}
            </AppText>
          )}
        </View>
      )}
      {waitingPill}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { maxWidth: "100%" },
});
