import { addChore, payChore, submitChore } from "../actions/choreActions";
import { addDeduction, addDeposit, addWeekdayAllowance } from "../actions/ledgerActions";
import { markBadgesAndPaymentsSeen } from "../actions/profileActions";
import { addApprovedRequest } from "../actions/requestActions";
import { addWishFromLink } from "../actions/wishActions";
import type { ChildHistory } from "../replayHistories";

const SATURDAY = 6;

/** The history spans 22 whole weeks, so it ends at €8.25 on any date. */
export const LEO_HISTORY: ChildHistory = {
  name: "Leo",
  age: 5,
  avatarIcon: "frog",
  color: "green",
  startingBalanceMinor: 100,
  events: [
    [153, addWeekdayAllowance(150, "weekly", SATURDAY)],
    [153, addChore("Tidy the toys", "toys", 50, "daily")],
    [143, addDeduction("Ice cream", 200)],
    [131, payChore("Tidy the toys")],
    [121, addDeduction("Bubble wand", 350)],
    [104, payChore("Tidy the toys")],
    [100, addApprovedRequest("Toy dinosaur", 650)],
    [83, addDeposit("From Grandpa", 200)],
    [76, addDeduction("Pirate hat", 500)],
    [55, addDeduction("Colouring book", 375)],
    [41, addChore("Make your bed", "bed", 25, "daily")],
    [34, payChore("Make your bed")],
    [26, addDeduction("Present for Mum", 500)],
    [20, payChore("Tidy the toys")],
    [14, addDeposit("From Uncle Tom", 200)],
    [14, addWishFromLink("toy-rocket")],
    [10, addDeduction("Fire engine", 600)],
    [5, addChore("Lay the table", "table", 25, "daily")],
    [3, payChore("Lay the table")],
    [0, submitChore("Tidy the toys")],
    [0, markBadgesAndPaymentsSeen()],
  ],
};
