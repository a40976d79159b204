import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { AccessibilityInfo } from "react-native";
import { Button } from "../../src/components/common/Button";
import { FieldError } from "../../src/components/forms/FieldError";
import { useToast } from "../../src/hooks/useToast";
import { renderWithProviders } from "./renderWithProviders";

const MESSAGE = "Not enough in the pot";

function FailingForm({ hasToast }) {
  const [message, setMessage] = useState(null);
  const { showToast } = useToast();
  function reportError() {
    setMessage(MESSAGE);
    if (hasToast) showToast(MESSAGE, "error");
  }
  return (
    <>
      <FieldError message={message} />
      <Button label="Save" onPress={reportError} />
    </>
  );
}

describe("FieldError", () => {
  it.each([false, true])("is announced once when hasToast is %s", (hasToast) => {
    const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    renderWithProviders(<FailingForm hasToast={hasToast} />);

    fireEvent.press(screen.getByRole("button", { name: "Save" }));
    act(() => jest.runOnlyPendingTimers());

    expect(announceMock.mock.calls).toEqual([[MESSAGE]]);
  });
});
