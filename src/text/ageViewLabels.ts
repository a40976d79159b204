import type { AgeView } from "../domain/child";

export const AGE_VIEW_LABELS: Record<AgeView, { name: string; description: string }> = {
  young: { name: "Up to 7", description: "Big pictures, few words and a pile of coins." },
  standard: { name: "8 to 12", description: "A friendly piggy, with goals and chores up front." },
  teen: { name: "13 and over", description: "A card, a chart and a monthly summary." },
};

interface ChildWording {
  formatGreeting(name: string): string;
  historyTitle: string;
  recentTitle: string;
  noGoalTitle: string;
  noGoalMessage: string;
  waitingLabel: string;
}

const STANDARD_WORDING: ChildWording = {
  formatGreeting: (name) => `Hi, ${name}!`,
  historyTitle: "Your savings",
  recentTitle: "Recent",
  noGoalTitle: "Make a wish",
  noGoalMessage: "What would you like to save for?",
  waitingLabel: "Waiting for a parent",
};

export const CHILD_WORDING: Record<AgeView, ChildWording> = {
  young: { ...STANDARD_WORDING, historyTitle: "Watch it grow", waitingLabel: "Waiting" },
  standard: STANDARD_WORDING,
  teen: {
    formatGreeting: (name) => name,
    historyTitle: "Balance history",
    recentTitle: "Latest activity",
    noGoalTitle: "Set a savings goal",
    noGoalMessage: "See when it will be within reach",
    waitingLabel: "Awaiting approval",
  },
};

/** A parent sees a child's wishes in the grown-up wording. */
export const PARENT_AGE_VIEW: AgeView = "teen";
