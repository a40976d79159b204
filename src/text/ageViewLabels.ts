import type { AgeView } from "../domain/child";

export const AGE_VIEW_LABELS: Record<AgeView, { name: string; description: string }> = {
  young: { name: "Up to 7", description: "Big pictures, few words and a pile of coins." },
  standard: { name: "8 to 12", description: "A friendly piggy, with goals and chores up front." },
  teen: { name: "13 and over", description: "A card, a chart and a monthly summary." },
};

interface ChildLabels {
  formatGreeting(name: string): string;
  historyTitle: string;
  recentTitle: string;
  noGoalTitle: string;
  noGoalMessage: string;
  waitingLabel: string;
}

const STANDARD_LABELS: ChildLabels = {
  formatGreeting: (name) => `Hi, ${name}!`,
  historyTitle: "Your savings",
  recentTitle: "Recent",
  noGoalTitle: "Make a wish",
  noGoalMessage: "What would you like to save for?",
  waitingLabel: "Waiting for a parent",
};

export const CHILD_LABELS: Record<AgeView, ChildLabels> = {
  young: { ...STANDARD_LABELS, historyTitle: "Watch it grow", waitingLabel: "Waiting" },
  standard: STANDARD_LABELS,
  teen: {
    formatGreeting: (name) => name,
    historyTitle: "Balance history",
    recentTitle: "Latest activity",
    noGoalTitle: "Set a savings goal",
    noGoalMessage: "See when it will be within reach",
    waitingLabel: "Awaiting approval",
  },
};

/** The age view in which a parent session renders a child's wish items. */
export const PARENT_AGE_VIEW: AgeView = "teen";
