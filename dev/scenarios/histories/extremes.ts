import { MAX_PENDING_REQUESTS } from "../../../src/domain/spendRequest";
import { addChore, payChore, submitAndRejectChore, submitChore } from "../actions/choreActions";
import {
  addDeduction,
  addDeposit,
  addInterestRule,
  addMonthlyAllowance,
  addWeekdayAllowance,
  reverseLatestEntry,
} from "../actions/ledgerActions";
import { markBadgesAndPaymentsSeen } from "../actions/profileActions";
import { addApprovedRequest, addDeclinedRequest, addPendingRequest } from "../actions/requestActions";
import { addWish } from "../actions/wishActions";
import type { ChildHistory, HistoryEvent } from "../replayHistories";

const MAX_AMOUNT_MINOR = 9_999_999;
const WEDNESDAY = 3;

// Each of these has 80 code points.
const LONG_NOTE = "Birthday money from Great-Aunt Wilhelmina and everyone at the allotment society!";
const LONG_CHORE = "Sort the recycling into paper, glass and plastic, then take each bin to the kerb";
const LONG_WISH = "Limited-edition glow-in-the-dark space station with 4,000 pieces and a moon base";
const LONG_REASON = "Let's wait until after the school holidays and see whether you are still so keen";
const UNBROKEN_TEXT = "Donaudampfschifffahrtselektrizitätenhauptbetriebswerkbauunterbeamtengesellschaft";
const MIXED_SCRIPT_TEXT = 'Crème brûlée 🍮, お年玉 🧧, подарок, هدية, "quotes" & <tags>';

const LIMIT_EVENTS: HistoryEvent[] = [
  [20, addDeposit(LONG_NOTE, MAX_AMOUNT_MINOR)],
  [20, addWish(UNBROKEN_TEXT, "ticket", MAX_AMOUNT_MINOR)],
  [12, addApprovedRequest(UNBROKEN_TEXT, MAX_AMOUNT_MINOR)],
  [12, addWish(LONG_WISH, "rocket", MAX_AMOUNT_MINOR)],
  [12, addWish(MIXED_SCRIPT_TEXT, "gift", null)],
  [12, addChore(LONG_CHORE, "bin", MAX_AMOUNT_MINOR, "daily")],
  [12, addChore(UNBROKEN_TEXT, "homework", MAX_AMOUNT_MINOR, "weekly")],
  [5, payChore(LONG_CHORE)],
  [2, addDeduction(MIXED_SCRIPT_TEXT, MAX_AMOUNT_MINOR)],
  [2, reverseLatestEntry()],
  [2, submitAndRejectChore(LONG_CHORE, LONG_REASON)],
  [2, addDeclinedRequest(LONG_WISH, MAX_AMOUNT_MINOR, LONG_REASON)],
  [0, submitChore(LONG_CHORE)],
  [0, addWeekdayAllowance(MAX_AMOUNT_MINOR, "fortnightly", WEDNESDAY)],
  [0, addInterestRule(1975, MAX_AMOUNT_MINOR)],
  [0, addPendingRequest(LONG_WISH, MAX_AMOUNT_MINOR)],
  [0, markBadgesAndPaymentsSeen()],
];

/** With the one in `LIMIT_EVENTS`, these reach the limit of pending requests. */
const PENDING_REQUEST_EVENTS = Array.from({ length: MAX_PENDING_REQUESTS - 1 }, (_, index): HistoryEvent => [
  index,
  addPendingRequest(index % 2 === 0 ? UNBROKEN_TEXT : "🍦", Math.ceil(MAX_AMOUNT_MINOR / 8 ** index)),
]);

export const EXTREME_HISTORIES: ChildHistory[] = [
  {
    name: "Maximiliana Wilhelmina Windsor",
    age: 10,
    avatarIcon: "unicorn",
    color: "pink",
    startingBalanceMinor: 0,
    events: [...LIMIT_EVENTS, ...PENDING_REQUEST_EVENTS],
  },
  {
    name: "Wolfeschlegelsteinhausenberger",
    age: 5,
    avatarIcon: "dinosaur",
    color: "green",
    startingBalanceMinor: 0,
    events: LIMIT_EVENTS,
  },
  {
    name: "Chloé-Françoise Ó Súilleabháin",
    age: 16,
    avatarIcon: "headphones",
    color: "blue",
    startingBalanceMinor: 0,
    events: LIMIT_EVENTS,
  },
  // The only child with unseen badges and payments.
  {
    name: "Zoë 🦄🌈",
    age: 9,
    avatarIcon: "cat",
    color: "violet",
    startingBalanceMinor: 0,
    events: [
      [40, addWeekdayAllowance(1000, "weekly", WEDNESDAY)],
      [40, addInterestRule(200, null)],
    ],
  },
  {
    name: "さくら",
    age: 4,
    avatarIcon: "rabbit",
    color: "orange",
    startingBalanceMinor: 1,
    events: [
      [0, addWish("じてんしゃ", "bike", MAX_AMOUNT_MINOR)],
      [0, markBadgesAndPaymentsSeen()],
    ],
  },
  {
    name: "عبد الرحمن",
    age: 13,
    avatarIcon: "astronaut",
    color: "teal",
    startingBalanceMinor: 123_456,
    events: [
      [0, addMonthlyAllowance(1, 28)],
      [0, addWish("دراجة جبلية", "bike", MAX_AMOUNT_MINOR)],
      [0, markBadgesAndPaymentsSeen()],
    ],
  },
  { name: "Александра", age: 17, avatarIcon: "owl", color: "violet", startingBalanceMinor: 0, events: [] },
  { name: "J", age: 7, avatarIcon: "robot", color: "blue", startingBalanceMinor: 0, events: [] },
];
