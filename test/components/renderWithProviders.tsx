import { render } from "@testing-library/react-native";
import { ToastProvider } from "../../src/components/common/ToastProvider";
import { AdaptersContext } from "../../src/hooks/useAdapters";
import { FormatterContext } from "../../src/hooks/useFormatter";
import { createFormatter } from "../../src/text/createFormatter";
import { createFakeAdapters } from "../fakes/createFakeAdapters";

export function renderWithProviders(
  element,
  { languageTag = "en-GB", currency = { code: "EUR", fractionDigits: 2 } } = {},
) {
  return render(
    <AdaptersContext value={createFakeAdapters()}>
      <FormatterContext value={createFormatter(languageTag, currency, "2027-01-08")}>
        <ToastProvider>{element}</ToastProvider>
      </FormatterContext>
    </AdaptersContext>,
  );
}
