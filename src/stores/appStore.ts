import { createStore, type StoreApi } from "zustand";
import type { Session } from "../domain/session";
import type { BalanceChange } from "../domain/transaction";
import type { ParentCredentials } from "../services/auth/recovery";
import type { ServiceContext } from "../services/context";

export interface AppStoreState {
  /** Replaced by a copy after every command. Queries read again when its identity changes. */
  context: ServiceContext;
  /** Shown once, instead of any other screen. */
  issuedRecoveryCode: string | null;
  /** True for the session that setup starts, which opens on Add Child. */
  isNewHousehold: boolean;
  /** The smash animation plays while this is not empty. */
  balanceChanges: BalanceChange[];
  invalidateQueries(): void;
  setSession(session: Session | null): void;
  acceptCredentials(credentials: ParentCredentials, isNewHousehold?: boolean): void;
  dismissRecoveryCode(): void;
  setBalanceChanges(balanceChanges: BalanceChange[]): void;
  /** Discards this store and runs start-up again. */
  restartApp(): void;
}

export type AppStore = StoreApi<AppStoreState>;

const INITIAL_SESSION_STATE = { issuedRecoveryCode: null, isNewHousehold: false, balanceChanges: [] };

export function createAppStore(context: ServiceContext, restartApp: () => void): AppStore {
  return createStore<AppStoreState>((set, get) => ({
    context,
    ...INITIAL_SESSION_STATE,
    invalidateQueries: () => set({ context: { ...get().context } }),
    setSession: (session) => set({ context: { ...get().context, session }, ...INITIAL_SESSION_STATE }),
    acceptCredentials: ({ session, recoveryCode }, isNewHousehold = false) =>
      set({ context: { ...get().context, session }, issuedRecoveryCode: recoveryCode, isNewHousehold }),
    dismissRecoveryCode: () => set({ issuedRecoveryCode: null }),
    setBalanceChanges: (balanceChanges) => set({ balanceChanges }),
    restartApp,
  }));
}
