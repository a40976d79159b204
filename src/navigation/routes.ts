import { CommonActions, type NavigatorScreenParams } from "@react-navigation/native";
import type { AllowanceRule } from "../domain/allowanceRule";
import type { Child, ChildIdentity } from "../domain/child";
import type { Chore } from "../domain/chore";
import type { FetchedPrice } from "../domain/fetchedPrice";
import type { InterestRule } from "../domain/interest";
import type { WishItem } from "../domain/wishItem";
import type { PendingRequest } from "../services/requests/requestQueries";

interface ChildParams {
  childId: string;
}

export type TransactionKind = "deposit" | "deduction";

export type TabParamList = {
  ParentHome: undefined;
  Inbox: undefined;
  Chores: undefined;
  Allowance: undefined;
  Settings: undefined;

  ChildHome: ChildParams;
  Wishlist: ChildParams;
  MyChores: ChildParams;
  Badges: ChildParams;
};

export type StackParamList = {
  Welcome: undefined;
  SetupCurrency: undefined;
  SetupPin: { currencyCode: string };
  SetupRestore: undefined;

  Login: undefined;
  ParentLogin: undefined;
  ChildLogin: { profile: ChildIdentity };
  RecoverPin: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Ledger: ChildParams;
  Summary: ChildParams;
  WishLink: ChildParams;
  WishForm: ChildParams & { wishItem?: WishItem; fetchedPrice?: FetchedPrice; unreachableUrl?: string };

  ChildForm: { child?: Child };
  ChildDetail: ChildParams;
  TransactionForm: ChildParams & { kind: TransactionKind };
  AllowanceForm: ChildParams & { rule?: AllowanceRule };
  InterestForm: { child: Child; rule: InterestRule | null };
  ChoreForm: { childIds: string[]; chore?: Chore };
  Wishlist: ChildParams;
  Badges: ChildParams;
  ChangePin: undefined;
  ChangeCurrency: undefined;
  NewRecoveryCode: undefined;
  Backup: undefined;
  Restore: undefined;
  Privacy: undefined;
  Erase: undefined;

  SpendRequestForm: ChildParams;
  Requests: ChildParams;
  PinApproval: { pendingRequest: PendingRequest };
  ChildPin: ChildParams & { isRemoval: boolean };
};

export interface ScreenProps<Name extends keyof (StackParamList & TabParamList)> {
  route: { params: (StackParamList & TabParamList)[Name] };
}

/** Discards every covered screen, which would otherwise show deleted children until it has read again. */
export const RESET_TO_HOME = CommonActions.reset({ routes: [{ name: "Tabs" }] });
