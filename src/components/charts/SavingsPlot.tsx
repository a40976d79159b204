import { useId, type ReactElement } from "react";
import { Circle, Defs, Line, LinearGradient, Path, Stop, Svg } from "react-native-svg";
import type { ChildColor } from "../../domain/child";
import { useTheme } from "../../theme/useTheme";
import { buildStepPath, CHART_HEIGHT, type ChartGeometry, type ChartPoint } from "./chartGeometry";

interface SavingsPlotProps extends ChartGeometry {
  width: number;
  childColor: ChildColor;
  selectedPoint: ChartPoint | null;
}

export function SavingsPlot({
  history,
  projection,
  width,
  childColor,
  selectedPoint,
}: SavingsPlotProps): ReactElement {
  const { colors, childColors, gradients } = useTheme();
  const { accent } = childColors[childColor];
  const gradientId = useId();
  const linePath = buildStepPath(history);
  const [todayPoint, ...futurePoints] = projection;
  const goalPoint = futurePoints.at(-1);
  const markedPoint = selectedPoint ?? todayPoint;
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={accent} stopOpacity={0.3} />
          <Stop offset="1" stopColor={accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${linePath}V${CHART_HEIGHT}H0Z`} fill={`url(#${gradientId})`} />
      <Path d={linePath} fill="none" stroke={accent} strokeWidth={2.5} strokeLinejoin="round" />
      {goalPoint && (
        <>
          <Path
            d={`M${projection.map(({ x, y }) => `${x} ${y}`).join("L")}`}
            fill="none"
            stroke={accent}
            strokeWidth={2.5}
            strokeDasharray="4 6"
            strokeLinecap="round"
          />
          <Circle
            cx={goalPoint.x}
            cy={goalPoint.y}
            r={6}
            fill={gradients.gold[0]}
            stroke={accent}
            strokeWidth={2}
          />
        </>
      )}
      {selectedPoint && (
        <Line
          x1={selectedPoint.x}
          x2={selectedPoint.x}
          y1={0}
          y2={CHART_HEIGHT}
          stroke={colors.placeholder}
        />
      )}
      {markedPoint && (
        <Circle
          cx={markedPoint.x}
          cy={markedPoint.y}
          r={6}
          fill={accent}
          stroke={colors.card}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}
