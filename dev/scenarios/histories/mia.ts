import { addChore, payChore, submitAndRejectChore } from "../actions/choreActions";
import { addDeduction, addDeposit, addWeekdayAllowance, reverseLatestEntry } from "../actions/ledgerActions";
import { markBadgesAndPaymentsSeen } from "../actions/profileActions";
import { addApprovedRequest, addDeclinedRequest, addPendingRequest } from "../actions/requestActions";
import { addWishFromLink } from "../actions/wishActions";
import type { ChildHistory } from "../replayHistories";

const MONDAY = 1;

/** The history spans 22 whole weeks, so it ends at €42.50 on any date. */
export const MIA_HISTORY: ChildHistory = {
  name: "Mia",
  age: 10,
  avatarIcon: "fox",
  color: "violet",
  startingBalanceMinor: 300,
  events: [
    [153, addWeekdayAllowance(400, "weekly", MONDAY)],
    [153, addChore("Feed the dog", "pet", 100, "daily")],
    [153, addChore("Water plants", "plant", 75, "weekly")],
    [147, payChore("Feed the dog")],
    [143, addDeduction("Ice cream", 250)],
    [138, payChore("Water plants")],
    [138, addWishFromLink("toy-robot")],
    [131, addDeduction("Comic", 450)],
    [126, payChore("Feed the dog")],
    [121, addDeposit("Tooth fairy", 200)],
    [114, addDeduction("School book fair", 1150)],
    [110, payChore("Water plants")],
    [104, payChore("Feed the dog")],
    [100, addDeduction("Present for Dad", 900)],
    [94, addDeduction("Friendship bracelets", 700)],
    [87, payChore("Water plants")],
    [83, addDeposit("Sold old toys", 450, "other")],
    [80, payChore("Feed the dog")],
    [76, addDeduction("Face paints", 350)],
    [67, addApprovedRequest("Toy Robot", 1499)],
    [62, addWishFromLink("mountain-bike")],
    [62, addChore("Sweep the patio", "broom", 200, "none")],
    [61, payChore("Sweep the patio")],
    [55, addDeduction("Cinema with Ava", 750)],
    [48, payChore("Feed the dog")],
    [48, addWishFromLink("game-controller")],
    [41, addDeduction("Pick and mix", 251)],
    [34, payChore("Water plants")],
    [26, addDeduction("Presents for Leo and Zara", 1200)],
    [20, addWishFromLink("art-set")],
    [14, addDeposit("From Uncle Tom", 500)],
    [10, addDeduction("Ice skating", 600)],
    [8, addDeduction("Hot chocolate", 300)],
    [8, reverseLatestEntry()],
    [6, addDeclinedRequest("Giant bag of sweets", 600, "We still have lots of sweets at home")],
    [6, addChore("Fold the laundry", "laundry", 150, "weekly")],
    [5, payChore("Fold the laundry")],
    [5, addChore("Tidy your desk", "homework", 100, "none")],
    [3, addApprovedRequest("Stickers", 150)],
    [2, submitAndRejectChore("Tidy your desk", "Nearly! The drawers still need sorting")],
    [2, addWishFromLink("dragon-book")],
    [1, payChore("Feed the dog")],
    [0, addDeposit("From Grandma", 1000)],
    [0, addPendingRequest("Glitter pens", 450)],
    [0, markBadgesAndPaymentsSeen()],
  ],
};
