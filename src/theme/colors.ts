import type { ChildColor } from "../domain/child";

export type Tone = "violet" | "mint" | "gold" | "pink" | "blue" | "error" | "neutral";
export type Gradient = readonly [start: string, end: string];
export type ForegroundColor = "text" | "muted" | "placeholder" | "onGradient" | Tone;

export interface Theme {
  isDark: boolean;
  colors: {
    background: string;
    card: string;
    /** Tracks, dividers and other recessed areas of a card. */
    inset: string;
    /** The selected segment on an `inset` track. */
    raised: string;
    text: string;
    muted: string;
    /** 3:1 only: for large text and the outlines of controls. */
    placeholder: string;
    onGradient: string;
    insetOnGradient: string;
    /** Behind icons and bars only: it is too light for text. */
    raisedOnGradient: string;
    /** The start of the teen view's card gradient. */
    darkCard: string;
    badge: string;
    backdrop: string;
    topTint: string;
    sideTint: string;
  };
  tones: Record<Tone, { foreground: string; background: string }>;
  gradients: Record<"brand" | "danger" | "mint" | "gold", Gradient>;
  /** `gradient` is dark enough for white text; `vividGradient` is for shapes that carry none. */
  childColors: Record<
    ChildColor,
    { gradient: Gradient; vividGradient: Gradient; accent: string; tint: string }
  >;
  /** Values for the `boxShadow` style. */
  shadows: Record<"card" | "floating" | "tabBar", string>;
}

const CHILD_GRADIENTS = {
  violet: { gradient: ["#5428CF", "#7C4DF0"], vividGradient: ["#6A3BE4", "#A077FF"] },
  blue: { gradient: ["#1546B8", "#2A6BE6"], vividGradient: ["#2F74EE", "#66ADFF"] },
  teal: { gradient: ["#065A68", "#0B7F8C"], vividGradient: ["#0D98A8", "#3FCFDC"] },
  green: { gradient: ["#11602F", "#1F8544"], vividGradient: ["#35A23F", "#84D455"] },
  orange: { gradient: ["#AD330B", "#C94F0A"], vividGradient: ["#EE6C1A", "#FFAA4D"] },
  pink: { gradient: ["#A81859", "#D42E78"], vividGradient: ["#E23D85", "#FF85B5"] },
} as const;

const GRADIENTS: Theme["gradients"] = {
  brand: CHILD_GRADIENTS.violet.gradient,
  danger: ["#B42318", "#D5362B"],
  mint: ["#0E9F6E", "#3DDC9B"],
  gold: ["#FFC83D", "#FFDD7A"],
};

/** Chart bars, the same in both themes. */
export const CHART_COLORS: Record<Tone, string> = {
  violet: "#8457F2",
  mint: "#1FB984",
  gold: "#F5B01E",
  pink: "#EE5C9A",
  blue: "#4589F5",
  error: "#E5554A",
  neutral: "#9793B5",
};

const SHARED_COLORS = {
  onGradient: "#FFFFFF",
  insetOnGradient: "#120E2838",
  raisedOnGradient: "#FFFFFF29",
  darkCard: "#14112B",
  badge: "#D12A69",
};

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    ...SHARED_COLORS,
    background: "#F7F7FF",
    card: "#FFFFFF",
    inset: "#ECEAF7",
    raised: "#FFFFFF",
    text: "#191535",
    muted: "#5A5F73",
    placeholder: "#8C88A8",
    backdrop: "#19153573",
    topTint: "#E5DAFF",
    sideTint: "#DCF7EA",
  },
  tones: {
    violet: { foreground: "#5B2FD1", background: "#ECE5FF" },
    mint: { foreground: "#066B4C", background: "#D7F8E9" },
    gold: { foreground: "#8A5600", background: "#FFF0C9" },
    pink: { foreground: "#B3225F", background: "#FFE2EE" },
    blue: { foreground: "#1857B8", background: "#DDEDFF" },
    error: { foreground: "#B42318", background: "#FFE4E0" },
    neutral: { foreground: "#5A5F73", background: "#ECEAF7" },
  },
  gradients: GRADIENTS,
  childColors: {
    violet: { ...CHILD_GRADIENTS.violet, accent: "#5B2FD1", tint: "#ECE5FF" },
    blue: { ...CHILD_GRADIENTS.blue, accent: "#1857B8", tint: "#DDEDFF" },
    teal: { ...CHILD_GRADIENTS.teal, accent: "#076A76", tint: "#D5F5F7" },
    green: { ...CHILD_GRADIENTS.green, accent: "#176E37", tint: "#DDF7DF" },
    orange: { ...CHILD_GRADIENTS.orange, accent: "#AD3F08", tint: "#FFE8D4" },
    pink: { ...CHILD_GRADIENTS.pink, accent: "#B3225F", tint: "#FFE2EE" },
  },
  shadows: {
    card: "0 6px 20px #2A1A6B0F",
    floating: "0 10px 30px #2A1A6B33",
    tabBar: "0 -4px 20px #2A1A6B14",
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    ...SHARED_COLORS,
    background: "#120E28",
    card: "#1F1A3D",
    inset: "#2C2652",
    raised: "#433883",
    text: "#F4F2FF",
    muted: "#B0ACCB",
    placeholder: "#77719F",
    backdrop: "#05030FB8",
    topTint: "#2C1C66",
    sideTint: "#0F2B33",
  },
  tones: {
    violet: { foreground: "#BDA6FF", background: "#33266B" },
    mint: { foreground: "#5FE3AE", background: "#123F36" },
    gold: { foreground: "#FFD15C", background: "#45350F" },
    pink: { foreground: "#FF9BBD", background: "#4D1C38" },
    blue: { foreground: "#8FC1FF", background: "#17335E" },
    error: { foreground: "#FF9A90", background: "#4F1D24" },
    neutral: { foreground: "#B0ACCB", background: "#2C2652" },
  },
  gradients: GRADIENTS,
  childColors: {
    violet: { ...CHILD_GRADIENTS.violet, accent: "#BDA6FF", tint: "#33266B" },
    blue: { ...CHILD_GRADIENTS.blue, accent: "#8FC1FF", tint: "#17335E" },
    teal: { ...CHILD_GRADIENTS.teal, accent: "#62DCE6", tint: "#103C47" },
    green: { ...CHILD_GRADIENTS.green, accent: "#7CE09A", tint: "#163F28" },
    orange: { ...CHILD_GRADIENTS.orange, accent: "#FFB27A", tint: "#4D2A14" },
    pink: { ...CHILD_GRADIENTS.pink, accent: "#FF9BBD", tint: "#4D1C38" },
  },
  shadows: {
    card: "0 6px 20px #05030F40",
    floating: "0 10px 30px #05030F99",
    tabBar: "0 -4px 20px #05030F66",
  },
};

export function getForegroundColor(theme: Theme, color: ForegroundColor): string {
  switch (color) {
    case "text":
    case "muted":
    case "placeholder":
    case "onGradient":
      return theme.colors[color];
    default:
      return theme.tones[color].foreground;
  }
}

export function getGlowShadow([startColor]: Gradient): string {
  return `0 12px 28px ${startColor}45`;
}
