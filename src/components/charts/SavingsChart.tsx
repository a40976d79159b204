import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { ChildColor } from "../../domain/child";
import type { BalancePoint } from "../../domain/transaction";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { useContentWidth } from "../../hooks/useContentWidth";
import { useFormatter } from "../../hooks/useFormatter";
import type { SavingsProjection } from "../../services/wishes/wishQueries";
import type { Formatter } from "../../text/createFormatter";
import { AppText } from "../common/AppText";
import { CARD_PADDING } from "../common/Card";
import { Column, Row } from "../common/Flex";
import { CHART_HEIGHT, computeChartGeometry, findNearestPoint } from "./chartGeometry";
import { SavingsPlot } from "./SavingsPlot";

const PAN_THRESHOLD = 8;
/** The axis labels the first date, today and, with a projection, the goal's date. */
const GOAL_LABEL_INDEX = 2;

interface SavingsChartProps {
  /** Not empty. */
  points: BalancePoint[];
  projection: SavingsProjection | null;
  childColor: ChildColor;
}

function describePoint({ date, balanceMinor }: BalancePoint, formatter: Formatter): string {
  const suffix = date > formatter.today ? " expected" : "";
  return `${formatter.formatRelativeDate(date)}: ${formatter.formatMoney(balanceMinor)}${suffix}`;
}

/** Fills the width of a `Card`. A touch reads out the nearest date and balance. */
export function SavingsChart({ points, projection, childColor }: SavingsChartProps): ReactElement {
  const formatter = useFormatter();
  const { hasLargeText } = useCompactLayout();
  const width = useContentWidth() - 2 * CARD_PADDING;
  const [touchX, setTouchX] = useState<number | null>(null);
  const geometry = useMemo(
    () => computeChartGeometry(points, projection?.points ?? [], width),
    [points, projection, width],
  );
  const selectedPoint =
    touchX === null ? null : findNearestPoint([...geometry.history, ...geometry.projection], touchX);
  const readout = selectedPoint && describePoint(selectedPoint, formatter);
  useAnnouncement(readout);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
        .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
        .onBegin(({ x }) => setTouchX(x))
        .onUpdate(({ x }) => setTouchX(x)),
    [],
  );

  const axisPoints = [...points.slice(0, 1), ...points.slice(-1), ...(projection?.points.slice(-1) ?? [])];
  const description = axisPoints.map((point) => describePoint(point, formatter)).join(". ");
  const hint = projection ? `Next goal: ${projection.wishItem.title}` : "Touch the chart to see any day";
  return (
    <Column gap="xs">
      <AppText
        variant={readout ? "captionStrong" : "caption"}
        color={readout ? "text" : "muted"}
        numberOfLines={hasLargeText ? 2 : 1}
      >
        {readout ?? hint}
      </AppText>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={`Savings chart. ${description}`} style={styles.plot}>
          <SavingsPlot {...geometry} width={width} childColor={childColor} selectedPoint={selectedPoint} />
        </View>
      </GestureDetector>
      <Row gap="sm" aria-hidden>
        {axisPoints.map(({ date }, index) => (
          <AppText
            key={index}
            variant="micro"
            color="muted"
            style={[index === 0 && styles.startLabel, index === GOAL_LABEL_INDEX && styles.goalLabel]}
          >
            {formatter.formatRelativeDate(date)}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT },
  startLabel: { flex: 1 },
  goalLabel: { minWidth: "22%", textAlign: "right" },
});
