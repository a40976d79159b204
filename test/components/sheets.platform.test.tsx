import { act, fireEventAsync, screen, within } from "@testing-library/react-native";
import { useState } from "react";
import { Modal } from "react-native";
import { ConfirmSheet } from "../../src/components/common/ConfirmSheet";
import { MenuSheet } from "../../src/components/common/MenuSheet";
import { useToast } from "../../src/hooks/useToast";
import { renderWithProviders } from "./renderWithProviders";

function SheetFlow({ initialSheet }) {
  const [sheet, setSheet] = useState(initialSheet);
  const { showToast } = useToast();
  if (sheet === "menu") {
    const actions = [{ label: "Remove", icon: "trash", onPress: () => setSheet("confirmation") }];
    return <MenuSheet title="Chore" actions={actions} onClose={() => setSheet(null)} />;
  }
  return (
    sheet === "confirmation" && (
      <ConfirmSheet
        title="Remove this chore?"
        message="This cannot be undone."
        confirmLabel="Confirm"
        onConfirm={() => showToast("Chore removed")}
        onClose={() => setSheet(null)}
      />
    )
  );
}

function pressButton(name) {
  return fireEventAsync.press(screen.getByRole("button", { name }));
}

describe("Sheet", () => {
  it("replaces a sibling sheet in one render", async () => {
    renderWithProviders(<SheetFlow initialSheet="menu" />);

    await pressButton("Remove");

    expect(await screen.findByRole("heading", { name: "Remove this chore?" })).toBeVisible();
  });

  it("closes on Android Back", () => {
    renderWithProviders(<SheetFlow initialSheet="menu" />);

    act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());

    expect(screen.queryByRole("heading")).toBeNull();
  });
});

describe("a toast shown from a sheet", () => {
  beforeEach(async () => {
    renderWithProviders(<SheetFlow initialSheet="confirmation" />);
    await pressButton("Confirm");
  });

  it("renders once, inside the modal", () => {
    const toastInModal = within(screen.UNSAFE_getByType(Modal)).getByText("Chore removed");

    expect(screen.getByText("Chore removed")).toBe(toastInModal);
  });

  it("outlives the sheet", async () => {
    await pressButton("Close");

    expect(screen.getByText("Chore removed")).toBeVisible();
  });

  it("disappears after its timeout", () => {
    act(() => jest.advanceTimersByTime(4000));

    expect(screen.queryByText("Chore removed")).toBeNull();
  });
});
