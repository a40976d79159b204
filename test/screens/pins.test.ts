import { screen } from "@testing-library/react-native";
import { storePin } from "../../src/services/auth/pins";
import { createHousehold } from "../../src/services/household/setup";
import {
  createLoggedOutContext,
  createParentContext,
  createTestContext,
  PARENT_PIN,
} from "../support/contexts";
import { createFamily } from "../support/createFamily";
import { insertChild } from "../support/factories";
import { renderApp, renderAppAsChild } from "../support/renderApp";
import {
  choosePin,
  fillField,
  getControl,
  logInAsParent,
  openProtectedSetting,
  openTab,
  pressButton,
  pressKeys,
  switchToChild,
} from "../support/userActions";

describe("a child's PIN", () => {
  async function createFamilyWithChildPin() {
    const { context, childId } = await createFamily();
    await storePin(context, childId, "1111");
    return { context, childId };
  }

  async function logInAgain(pin: string) {
    await pressButton("Switch profile");
    await pressButton("Mia");
    await pressKeys(pin);
  }

  it("is required once the child has set it", async () => {
    const { context, childId } = await createFamily();
    await renderAppAsChild(context, childId);

    await pressButton("My PIN");
    await pressButton("Set a PIN");
    await choosePin("1111");
    await logInAgain("9999");
    expect(screen.getByText("That PIN isn't right")).toBeOnTheScreen();

    await pressKeys("1111");
    expect(screen.getByText("Hi, Mia!")).toBeOnTheScreen();
  });

  it("is changed with the current one", async () => {
    const { context, childId } = await createFamilyWithChildPin();
    await renderAppAsChild(context, childId);

    await pressButton("My PIN");
    await pressButton("Change my PIN");
    await pressKeys("1111");
    await choosePin("2222");
    await logInAgain("2222");

    expect(screen.getByText("Hi, Mia!")).toBeOnTheScreen();
  });

  it("is removed with the current one", async () => {
    const { context, childId } = await createFamilyWithChildPin();
    await renderAppAsChild(context, childId);

    await pressButton("My PIN");
    await pressButton("Remove my PIN");
    await pressKeys("1111");
    await pressButton("Switch profile");
    await pressButton("Mia");

    expect(screen.getByText("Hi, Mia!")).toBeOnTheScreen();
  });

  it("is cleared by a parent", async () => {
    const { context } = await createFamilyWithChildPin();
    await renderApp(context);

    await pressButton("Mia");
    await pressButton("Edit child");
    await pressButton("Clear their PIN");
    await pressButton("Close");
    await pressButton("Back");
    await switchToChild("Mia");

    expect(screen.getByText("Hi, Mia!")).toBeOnTheScreen();
  });

  it("keeps the profile locked while the secure store fails", async () => {
    const { context } = await createFamilyWithChildPin();
    context.adapters.secureStorage.isFailing = true;
    await renderApp(createLoggedOutContext(context));

    await pressButton("Mia");

    expect(screen.getByText("This phone can't read the saved PIN")).toBeOnTheScreen();
  });
});

describe("changing the parent PIN", () => {
  it("makes the new PIN log in", async () => {
    await renderApp(await createParentContext());

    await openProtectedSetting("Change PIN");
    await choosePin("135790");
    await openTab("Home");
    await pressButton("Log out");
    await logInAsParent({ pin: "135790" });

    expect(screen.getByText("Your family")).toBeOnTheScreen();
  });
});

describe("PIN recovery", () => {
  const RECOVERY_CODE_PATTERN = /^\w{4}-\w{4}-\w{4}$/;
  let context;
  let recoveryCode;

  beforeEach(async () => {
    context = createTestContext();
    ({ recoveryCode } = await createHousehold(context, "EUR", PARENT_PIN));
    insertChild(context, { balanceMinor: 500 });
  });

  async function submitRecoveryCode(typedCode: string) {
    await fillField("Recovery code", typedCode);
    await pressButton("Continue");
  }

  async function openRecovery() {
    await pressButton("Parent");
    await pressButton("Forgot PIN?");
  }

  it("sets a new PIN and issues a new code, ignoring case and separators", async () => {
    await renderApp(context);
    await openRecovery();

    await submitRecoveryCode(recoveryCode.toLowerCase().replaceAll("-", " "));
    await choosePin("9753");
    expect(screen.getByText(RECOVERY_CODE_PATTERN)).not.toHaveTextContent(recoveryCode);

    await pressButton("I've written it down");
    await pressButton("Log out");
    await logInAsParent({ pin: "9753" });
    expect(getControl("button", "Mia")).toHaveTextContent(/€5\.00/);
  });

  it("reports an incorrect code until it is edited", async () => {
    await renderApp(context);
    await openRecovery();

    await submitRecoveryCode("AAAA-AAAA-AAAA");
    expect(screen.getByText("That code isn't right")).toBeOnTheScreen();

    await fillField("Recovery code", recoveryCode);
    expect(screen.queryByText("That code isn't right")).not.toBeOnTheScreen();
  });

  it("opens from the Parent tile when the secure store is empty", async () => {
    context.adapters.secureStorage.items.clear();
    await renderApp(context);

    await pressButton("Parent");
    await submitRecoveryCode(recoveryCode);
    await choosePin("9753");
    await pressButton("I've written it down");

    expect(getControl("button", "Mia")).toHaveTextContent(/€5\.00/);
  });

  it("completes only once a failing secure store works again", async () => {
    context.adapters.secureStorage.isFailing = true;
    await renderApp(context);

    await pressButton("Parent");
    await submitRecoveryCode(recoveryCode);
    await choosePin("9753");
    expect(screen.getByRole("status")).toHaveTextContent(/nothing was changed/);

    context.adapters.secureStorage.isFailing = false;
    await pressButton("Continue");
    expect(screen.getByText("Your recovery code")).toBeOnTheScreen();
  });

  it("accepts only the newest code issued in Settings", async () => {
    await renderApp(context);
    await logInAsParent();
    await openProtectedSetting("New recovery code");
    const newCode = screen.getByText(RECOVERY_CODE_PATTERN).props.children;
    await pressButton("I've written it down");
    await openTab("Home");
    await pressButton("Log out");
    await openRecovery();

    await submitRecoveryCode(recoveryCode);
    expect(screen.getByText("That code isn't right")).toBeOnTheScreen();

    await submitRecoveryCode(newCode);
    expect(screen.getByText("Choose a new PIN")).toBeOnTheScreen();
  });
});
