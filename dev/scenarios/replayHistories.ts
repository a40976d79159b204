import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import type { Adapters } from "../../src/adapters/Adapters";
import type { ChildIdentity } from "../../src/domain/child";
import { endSession } from "../../src/services/auth/sessions";
import { runCatchUp } from "../../src/services/catchUp";
import { createChild } from "../../src/services/children/childCommands";
import type { ServiceContext } from "../../src/services/context";
import { createHousehold } from "../../src/services/household/setup";
import { openServiceContext } from "../../src/services/household/startup";
import { markPaymentsSeen } from "../../src/services/payments/paymentSummary";
import { DEMO_PIN } from "./demoPin";

export interface ActionScope {
  childId: string;
  parentContext: ServiceContext;
  childContext: ServiceContext;
}

export type Action = (scope: ActionScope) => unknown;

export type HistoryEvent = [daysAgo: number, action: Action];

export interface ChildHistory extends Pick<ChildIdentity, "name" | "avatarIcon" | "color"> {
  age: number;
  startingBalanceMinor: number;
  events: HistoryEvent[];
}

const EVENT_INTERVAL_MS = 5 * 60 * 1000;

export function createActionScope(context: ServiceContext, childId: string): ActionScope {
  return {
    childId,
    parentContext: { ...context, session: { role: "parent" } },
    childContext: { ...context, session: { role: "child", childId } },
  };
}

/** Creates a household and runs each event through the services, on a clock set to the event's day. */
export async function replayHistories(
  adapters: Adapters,
  currencyCode: string,
  histories: ChildHistory[],
): Promise<void> {
  const endTime = new Date(adapters.clock.getTimestamp());
  const eventDays = histories.flatMap((history) => history.events.map(([daysAgo]) => daysAgo));
  const replayedDays = [...new Set([...eventDays, 0])].sort((first, second) => second - first);
  let timestamp = startOfDay(subDays(endTime, Math.max(...replayedDays))).getTime();

  const context = await openServiceContext({ ...adapters, clock: { getTimestamp: () => timestamp } });
  const { session } = await createHousehold(context, currencyCode, DEMO_PIN);
  const parentContext = { ...context, session };
  const events = histories.flatMap(({ name, age, avatarIcon, color, ...history }) => {
    const birthYear = endTime.getFullYear() - age;
    const input = { name, birthYear, avatarIcon, color, avatarUri: null, ageViewOverride: null };
    const scope = createActionScope(context, createChild(parentContext, input, history.startingBalanceMinor));
    return history.events.map(([daysAgo, action]) => ({ daysAgo, action, scope }));
  });

  for (const daysAgo of replayedDays) {
    const dayEndTime = subDays(endTime, daysAgo);
    const dayEvents = events.filter((event) => event.daysAgo === daysAgo);
    timestamp = startOfDay(dayEndTime).getTime();
    runCatchUp(context);
    for (const [index, { action, scope }] of dayEvents.entries()) {
      timestamp = Math.max(timestamp, dayEndTime.getTime() - (dayEvents.length - index) * EVENT_INTERVAL_MS);
      await action(scope);
    }
  }
  markPaymentsSeen(parentContext);
  await endSession(parentContext);
}
