import { addChore, payChore, submitChore } from "../actions/choreActions";
import { addDeduction, addDeposit, addInterestRule, addMonthlyAllowance } from "../actions/ledgerActions";
import { markBadgesAndPaymentsSeen, setChildPin } from "../actions/profileActions";
import { addApprovedRequest, addCancelledRequest, addPendingRequest } from "../actions/requestActions";
import { addWishFromLink } from "../actions/wishActions";
import { DEMO_PIN } from "../demoPin";
import type { ChildHistory } from "../replayHistories";

/** Ends at €118.00 on 2027-01-08. Monthly payments make the balance differ on other dates. */
export const ZARA_HISTORY: ChildHistory = {
  name: "Zara",
  age: 15,
  avatarIcon: "wolf",
  color: "blue",
  startingBalanceMinor: 3500,
  events: [
    [153, setChildPin(DEMO_PIN)],
    [153, addMonthlyAllowance(2500, 1)],
    [153, addInterestRule(200, null)],
    [153, addChore("Take out bins", "bin", 200, "weekly")],
    [147, payChore("Take out bins")],
    [143, addWishFromLink("skateboard")],
    [138, addDeduction("Swimming with friends", 650)],
    [126, payChore("Take out bins")],
    [121, addDeposit("Babysitting", 1500, "other")],
    [114, addDeduction("Phone case", 1299)],
    [104, payChore("Take out bins")],
    [94, addApprovedRequest("Skateboard", 4500)],
    [87, addDeduction("Bubble tea", 480)],
    [87, addWishFromLink("headphones")],
    [80, payChore("Take out bins")],
    [76, addDeposit("Babysitting", 1500, "other")],
    [62, addApprovedRequest("Second-hand hoodie", 1800)],
    [55, payChore("Take out bins")],
    [48, addCancelledRequest("Game skin", 999)],
    [41, addDeduction("Pizza after practice", 850)],
    [26, addDeduction("Presents for the family", 2200)],
    [20, payChore("Take out bins")],
    [14, addDeposit("From Uncle Tom", 3000)],
    [6, addChore("Cook dinner", "cooking", 400, "none")],
    [6, addDeposit("Babysitting", 1500, "other")],
    [5, addDeduction("Cinema", 950)],
    [4, payChore("Cook dinner")],
    [2, addDeduction("Lunch in town", 1144)],
    [2, addChore("Wash the car", "car", 500, "none")],
    [0, submitChore("Wash the car")],
    [0, addPendingRequest("Headphones on sale", 10900)],
    [0, markBadgesAndPaymentsSeen()],
  ],
};
