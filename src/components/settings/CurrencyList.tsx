import { FlashList } from "@shopify/flash-list";
import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { CurrencyOption } from "../../domain/currency";
import { searchCurrencies } from "../../domain/currencySearch";
import { LIST_CONTENT_STYLE, RADII, SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { AppText } from "../common/AppText";
import { CardRow } from "../common/CardRow";
import { EmptyState } from "../common/EmptyState";
import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";
import { Touchable } from "../common/Touchable";
import { SearchField } from "../forms/SearchField";

interface CurrencyListProps {
  /** Listed first, with `pinnedLabel`, while there is no search. */
  pinnedCode: string;
  pinnedLabel: string;
  selectedCode: string;
  onSelect(code: string): void;
}

export function CurrencyList({
  pinnedCode,
  pinnedLabel,
  selectedCode,
  onSelect,
}: CurrencyListProps): ReactElement {
  const [query, setQuery] = useState("");
  const options = useMemo(() => {
    const matches = searchCurrencies(query);
    if (query !== "") return matches;
    return [
      ...matches.filter(({ code }) => code === pinnedCode),
      ...matches.filter(({ code }) => code !== pinnedCode),
    ];
  }, [query, pinnedCode]);

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search currency or country" value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={options}
        keyExtractor={(option) => option.code}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListEmptyComponent={
          <EmptyState
            subject="search"
            title="No currency found"
            message="Try a country, or a code such as GBP."
          />
        }
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === options.length - 1}>
            <CurrencyRow
              option={item}
              subtitle={item.code === pinnedCode ? pinnedLabel : undefined}
              isSelected={item.code === selectedCode}
              onPress={() => onSelect(item.code)}
            />
          </CardRow>
        )}
      />
    </>
  );
}

interface CurrencyRowProps {
  option: CurrencyOption;
  subtitle?: string;
  isSelected: boolean;
  onPress(): void;
}

function CurrencyRow({ option, subtitle, isSelected, onPress }: CurrencyRowProps): ReactElement {
  const { tones } = useTheme();
  const tone = isSelected ? "violet" : "neutral";
  return (
    <Touchable
      role="radio"
      aria-label={`${option.name}, ${option.code}`}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <ListRow
        title={option.name}
        subtitle={subtitle}
        leading={
          <View style={[styles.code, { backgroundColor: tones[tone].background }]}>
            <AppText variant="captionStrong" color={tone}>
              {option.code}
            </AppText>
          </View>
        }
        trailing={isSelected && <Icon name="checkmark-circle" size={26} color="violet" />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  code: {
    minWidth: 52,
    minHeight: 40,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.xs,
    borderRadius: RADII.tile,
  },
});
