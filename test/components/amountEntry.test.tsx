import { fireEventAsync, screen } from "@testing-library/react-native";
import { AmountDisplay } from "../../src/components/forms/AmountDisplay";
import { AmountField } from "../../src/components/forms/AmountField";
import { LIGHT_THEME } from "../../src/theme/colors";
import { renderWithProviders } from "./renderWithProviders";

async function pressButtons(names) {
  for (const name of names) await fireEventAsync.press(screen.getByRole("button", { name }));
}

describe("AmountField", () => {
  let onChange;

  beforeEach(async () => {
    onChange = jest.fn();
    renderWithProviders(<AmountField label="Reward" amountMinor={250} onChange={onChange} />);
    await pressButtons(["Reward, €2.50"]);
  });

  it("reports no change when closed without a key press", async () => {
    await pressButtons(["Done"]);

    expect(onChange).not.toHaveBeenCalled();
  });

  it("replaces the prefilled amount with the typed one", async () => {
    await pressButtons(["7", "Decimal separator", "5", "Done"]);

    expect(onChange).toHaveBeenCalledWith(750);
  });

  it("replaces a preset with the typed amount", async () => {
    await pressButtons(["€10", "3", "Done"]);

    expect(onChange).toHaveBeenCalledWith(300);
  });

  it("keeps the entered amount when closed without Done", async () => {
    await pressButtons(["€5", "Close"]);

    expect(onChange).toHaveBeenCalledWith(500);
  });
});

describe("AmountDisplay", () => {
  it.each([
    ["en-GB", "10", ".00"],
    ["en-GB", "10.5", "0"],
    ["de-DE", "1000", ",00"],
  ])("in %s mutes what is missing from %j", (languageTag, text, expectedMutedText) => {
    renderWithProviders(<AmountDisplay input={{ text, isPrefilled: false }} />, { languageTag });

    expect(screen.getByText(expectedMutedText)).toHaveStyle({ color: LIGHT_THEME.colors.placeholder });
  });
});
