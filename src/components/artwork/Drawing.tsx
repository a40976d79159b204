import { useId, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Defs, Ellipse, G, LinearGradient, Path, RadialGradient, Rect, Stop } from "react-native-svg";
import {
  formatSvgTransform,
  getGradientRadius,
  type Gradient,
  type Primitive,
  type Shape,
} from "./geometry/shape";

function renderPrimitive({ outline, stroke }: Primitive, fill: string): ReactElement {
  const { type, ...attributes } = outline;
  const Element = { path: Path, ellipse: Ellipse, rect: Rect }[type];
  return (
    <Element
      {...attributes}
      fill={fill}
      stroke={stroke?.color}
      strokeWidth={stroke?.width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function renderGradient(gradient: Gradient, id: string): ReactElement {
  const { type, start, end, colors } = gradient;
  const stops = colors.map((color, index) => (
    <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
  ));
  return type === "linear" ? (
    <LinearGradient
      id={id}
      gradientUnits="userSpaceOnUse"
      x1={start[0]}
      y1={start[1]}
      x2={end[0]}
      y2={end[1]}
    >
      {stops}
    </LinearGradient>
  ) : (
    <RadialGradient
      id={id}
      gradientUnits="userSpaceOnUse"
      cx={start[0]}
      cy={start[1]}
      r={getGradientRadius(gradient)}
    >
      {stops}
    </RadialGradient>
  );
}

function ShapeElement({ shape }: { shape: Shape }): ReactElement {
  // Hidden screens stay mounted, and a reference to a gradient id inside one paints nothing in a browser.
  const gradientId = useId();
  if ("shapes" in shape) {
    return <G transform={formatSvgTransform(shape.transform)}>{renderShapes(shape.shapes)}</G>;
  }
  const { fill = "none" } = shape;
  if (typeof fill === "string") return renderPrimitive(shape, fill);
  return (
    <>
      <Defs>{renderGradient(fill, gradientId)}</Defs>
      {renderPrimitive(shape, `url(#${gradientId})`)}
    </>
  );
}

function renderShapes(shapes: Shape[]): ReactElement[] {
  return shapes.map((shape, index) => <ShapeElement key={index} shape={shape} />);
}

interface DrawingProps {
  shapes: Shape[];
  /** The width and height of the coordinate system of `shapes`. */
  viewBoxSize: number;
  size: number;
}

/** A square decorative image, ignored by screen readers and touches. */
export function Drawing({ shapes, viewBoxSize, size }: DrawingProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size, pointerEvents: "none" }}>
      <Svg width={size} height={size} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}>
        {renderShapes(shapes)}
      </Svg>
    </View>
  );
}
