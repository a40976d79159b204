import { Keyboard } from "react-native";
import type { BalanceChange } from "../domain/transaction";
import type { ServiceContext } from "../services/context";
import { useAppStore } from "./useAppStore";
import { useCommand, type Command, type CommandOptions } from "./useCommand";

/** A command that moves money, and plays the smash animation once for all of its changes. */
export function useMoneyCommand<Args extends unknown[]>(
  command: (context: ServiceContext, ...args: Args) => BalanceChange[] | Promise<BalanceChange[]>,
  options: CommandOptions<BalanceChange[]> = {},
): Command<Args> {
  const setBalanceChanges = useAppStore((state) => state.setBalanceChanges);
  return useCommand(command, {
    ...options,
    onSuccess: (balanceChanges) => {
      Keyboard.dismiss();
      setBalanceChanges(balanceChanges);
      options.onSuccess?.(balanceChanges);
    },
  });
}
