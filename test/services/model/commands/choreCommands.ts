import { CHORE_REPEATS } from "../../../../src/domain/chore";
import {
  createChores,
  editChore,
  removeChore,
  reopenChore,
} from "../../../../src/services/chores/choreCommands";
import {
  approveChores,
  finishChore,
  markChoreDone,
  rejectChore,
  revertFinishedChore,
} from "../../../../src/services/chores/choreWorkflow";
import { createChildContext } from "../../../support/contexts";
import { buildChoreInput } from "../../../support/factories";
import type { Command, CommandArguments } from "../commandArguments";
import { selectItem } from "../commandInput";

function buildInput({ text, amountMinor, optionIndex }: CommandArguments) {
  return buildChoreInput({
    title: text,
    rewardMinor: amountMinor,
    repeat: selectItem(CHORE_REPEATS, optionIndex),
  });
}

export const CHORE_COMMANDS = {
  createChores: (context, args) => createChores(context, args.childIds, buildInput(args)),
  editChore: (context, args) => editChore(context, args.openChore.id, buildInput(args)),
  reopenChore: (context, { rejectedChore }) => reopenChore(context, rejectedChore.id),
  removeChore: (context, { approvedChore }) => removeChore(context, approvedChore.id),
  finishChore: (context, { openChore }) =>
    finishChore(createChildContext(context, openChore.childId), openChore.id),
  revertFinishedChore: (context, { finishedChore }) =>
    revertFinishedChore(createChildContext(context, finishedChore.childId), finishedChore.id),
  approveChores: (context, { finishedChore }) => approveChores(context, [finishedChore.id, finishedChore.id]),
  markChoreDone: (context, { openChore }) => markChoreDone(context, openChore.id),
  rejectChore: (context, { finishedChore, text }) => rejectChore(context, finishedChore.id, text),
} satisfies Record<string, Command>;
