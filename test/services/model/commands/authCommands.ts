import { changeChildPin, changeParentPin, clearChildPin } from "../../../../src/services/auth/pins";
import { recoverParentPin, replaceRecoveryCode } from "../../../../src/services/auth/recovery";
import {
  endSession,
  logInAsChild,
  logInAsParent,
  resumeSession,
  suspendSession,
  switchToChildSession,
} from "../../../../src/services/auth/sessions";
import { createChildContext, PARENT_PIN } from "../../../support/contexts";
import type { Command } from "../commandArguments";

const CHILD_PIN = "1357";

export const AUTH_COMMANDS = {
  logInAsParent: (context, { isEnabled }) => logInAsParent(context, PARENT_PIN, isEnabled),
  logInAsChild: (context, { child }) => logInAsChild(context, child.id, CHILD_PIN),
  switchToChildSession: (context, { child }) => switchToChildSession(context, child.id),
  suspendSession,
  resumeSession,
  endSession,
  changeParentPin: (context) => changeParentPin(context, PARENT_PIN, PARENT_PIN),
  changeChildPin: (context, { child, isEnabled }) =>
    changeChildPin(createChildContext(context, child.id), child.id, {
      currentPin: CHILD_PIN,
      newPin: isEnabled ? CHILD_PIN : null,
    }),
  clearChildPin: (context, { child }) => clearChildPin(context, child.id),
  recoverParentPin: async (context, { external }) => {
    external.recoveryCode = (await recoverParentPin(context, external.recoveryCode, PARENT_PIN)).recoveryCode;
  },
  replaceRecoveryCode: async (context, { external }) => {
    external.recoveryCode = await replaceRecoveryCode(context, PARENT_PIN);
  },
} satisfies Record<string, Command>;
