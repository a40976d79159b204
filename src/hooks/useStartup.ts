import { useCallback, useEffect, useState } from "react";
import type { Adapters } from "../adapters/Adapters";
import { openServiceContext } from "../services/household/startup";
import { createAppStore, type AppStore } from "../stores/appStore";

type StartupState =
  { status: "loading" } | { status: "failed"; error: unknown } | { status: "ready"; store: AppStore };

interface Startup {
  state: StartupState;
  restartApp(): void;
}

export function useStartup(adapters: Adapters): Startup {
  const [state, setState] = useState<StartupState>({ status: "loading" });
  const restartApp = useCallback(() => setState({ status: "loading" }), []);

  useEffect(() => {
    if (state.status !== "loading") return;
    openServiceContext(adapters).then(
      (context) => setState({ status: "ready", store: createAppStore(context, restartApp) }),
      (error: unknown) => setState({ status: "failed", error }),
    );
  }, [adapters, restartApp, state.status]);

  return { state, restartApp };
}
