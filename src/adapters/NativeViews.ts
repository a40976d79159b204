import type { AnimationObject } from "lottie-react-native";
import type { ComponentType } from "react";

export interface LottiePlayerProps {
  source: AnimationObject;
  /** The width and height of the square view. */
  size: number;
  /** Called on completion or failure, possibly twice or never. */
  onFinish(): void;
}

export interface DateTimePickerProps {
  mode: "date" | "time";
  value: Date;
  /** `value` in the device locale, for platforms whose picker has no view of its own. */
  formattedValue: string;
  accessibilityLabel: string;
  onChange(value: Date): void;
}

export interface NativeViews {
  /** Plays `source` once on mount. */
  LottiePlayer: ComponentType<LottiePlayerProps>;
  /** A compact control that shows `value` and opens the system picker when pressed. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
