import { render } from "@testing-library/react-native";
import { ToastProvider } from "../../src/components/common/ToastProvider";
import { getCurrency } from "../../src/domain/currency";
import { AdaptersContext } from "../../src/hooks/useAdapters";
import { FormatterContext } from "../../src/hooks/useFormatter";
import { createFormatter } from "../../src/text/createFormatter";
import { createFakeAdapters } from "../fakes/createFakeAdapters";
import { fakeNativeViews } from "../fakes/fakeNativeViews";

export function renderWithProviders(element, { languageTag = "en-GB" } = {}) {
  const adapters = { ...createFakeAdapters(), ...fakeNativeViews };
  render(
    <AdaptersContext value={adapters}>
      <FormatterContext value={createFormatter(languageTag, getCurrency("EUR"), "2027-01-08")}>
        <ToastProvider>{element}</ToastProvider>
      </FormatterContext>
    </AdaptersContext>,
  );
  return adapters;
}
