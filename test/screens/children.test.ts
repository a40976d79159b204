import { screen } from "@testing-library/react-native";
import { getChildren } from "../../src/services/children/childQueries";
import { createParentContext } from "../support/contexts";
import { createSampleHousehold } from "../support/createSampleHousehold";
import { renderApp } from "../support/renderApp";
import {
  doublePressButton,
  fillAmount,
  fillField,
  getControl,
  pressButton,
  pressControl,
} from "../support/userActions";

describe("Add child", () => {
  let context;

  beforeEach(async () => {
    context = await createParentContext();
    await renderApp(context);
    await pressButton("Add child");
  });

  it("saves every field once on a double tap", async () => {
    await fillField("Name", " Zoë ");
    await fillField("Birth year (optional)", "2017");
    await pressControl("radio", "teal");
    await fillAmount("Starting balance", "12.5");

    await doublePressButton("Save");

    expect(getChildren(context)).toMatchObject([
      { name: "Zoë", birthYear: 2017, color: "teal", balanceMinor: 1250 },
    ]);
  });

  it.each([
    ["Name", " ", "Enter a name"],
    ["Name", "a".repeat(31), "Keep it to 30 characters or fewer"],
    ["Birth year (optional)", "17", "Enter the year they were born, with all four digits"],
    ["Birth year (optional)", "abcd", "Enter the year they were born, with all four digits"],
  ])("rejects %s %j", async (label, text, expectedMessage) => {
    await fillField("Name", "Mia");
    await fillField(label, text);

    await pressButton("Save");

    expect(screen.getByRole("alert", { name: expectedMessage })).toBeOnTheScreen();
  });

  it("suggests the age view from the birth year", async () => {
    await fillField("Birth year (optional)", "2021");

    expect(getControl("radio", "Up to 7")).toBeChecked();
  });

  it("saves a photo from the library", async () => {
    await fillField("Name", "Mia");

    await pressButton("Use a photo");
    await pressButton("Save");

    expect(context.adapters.imageStorage.listFileNames()).toEqual([getChildren(context)[0].avatarUri]);
  });

  it.each([
    ["photo access is denied", "photoPicker"],
    ["the photo cannot be stored", "imageStorage"],
  ])("offers the built-in pictures when %s", async (_description, adapterName) => {
    context.adapters[adapterName].isFailing = true;

    await pressButton("Use a photo");

    expect(screen.getByRole("alert")).toHaveTextContent(/Pick one of these pictures instead/);
    expect(getControl("radio", "fox")).toBeEnabled();
  });
});

describe("Delete child", () => {
  async function confirmDeletion(typedName: string) {
    const { context } = await createSampleHousehold();
    await renderApp(context);
    await pressButton("Mia");
    await pressButton("Edit child");
    await pressButton("Delete child");
    await fillField("Type “Mia” to confirm", typedName);
    await pressButton("Delete for good");
    return context;
  }

  it("returns to Parent Home without the child or their Inbox items", async () => {
    await confirmDeletion(" mia ");

    expect(screen.queryByText("Mia")).not.toBeOnTheScreen();
    expect(screen.getByText("Zoë")).toBeOnTheScreen();
    expect(screen.getByText("Nothing waiting")).toBeOnTheScreen();
  });

  it("rejects another name", async () => {
    const context = await confirmDeletion("Zoë");

    expect(screen.getByText("That doesn't match the name")).toBeOnTheScreen();
    expect(getChildren(context)).toHaveLength(2);
  });
});
