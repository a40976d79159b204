import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../components/common/AppText";
import { Icon, type IconName } from "../components/common/Icon";
import { Touchable } from "../components/common/Touchable";
import { COLUMN_STYLE, RADII, SPACING, TAB_BAR_OVERLAP } from "../theme/layout";
import { useTheme } from "../theme/useTheme";

type FilledName<Name> = Name extends `${infer BaseName}-outline` ? BaseName : never;

/** An icon that also has an `-outline` variant, which inactive tabs show. */
export type TabIconName = FilledName<IconName>;

// Five labels share the width of the screen, so they cannot grow as other text does.
const MAX_LABEL_FONT_SCALE = 1.15;

interface TabBarProps extends BottomTabBarProps {
  iconByRouteName: Record<string, TabIconName>;
}

/** Labels each tab with its `title` option and shows its `tabBarBadge`. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  iconByRouteName,
}: TabBarProps): ReactElement {
  const { colors, shadows } = useTheme();
  const paddingBottom = Math.max(insets.bottom, SPACING.sm);

  function selectRoute({ key, name }: { key: string; name: string }): void {
    const event = navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View style={[styles.bar, { backgroundColor: colors.card, boxShadow: shadows.tabBar, paddingBottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            label={descriptors[route.key]?.options.title ?? route.name}
            badge={descriptors[route.key]?.options.tabBarBadge}
            icon={iconByRouteName[route.name] ?? "ellipse"}
            isSelected={index === state.index}
            onPress={() => selectRoute(route)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabProps {
  label: string;
  badge?: number | string;
  icon: TabIconName;
  isSelected: boolean;
  onPress(): void;
}

function Tab({ label, badge, icon, isSelected, onPress }: TabProps): ReactElement {
  const { colors, tones } = useTheme();
  const color = isSelected ? "violet" : "muted";
  return (
    <Touchable
      role="tab"
      aria-label={badge ? `${label}, ${badge} waiting` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        style={[styles.indicator, { backgroundColor: isSelected ? tones.violet.background : colors.card }]}
      >
        <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
      </View>
      <AppText variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {label}
      </AppText>
      {badge ? (
        <View style={[styles.badge, { backgroundColor: colors.badge, borderColor: colors.card }]}>
          <AppText
            variant="micro"
            color="onGradient"
            align="center"
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          >
            {badge}
          </AppText>
        </View>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: -TAB_BAR_OVERLAP, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  tabs: { ...COLUMN_STYLE, flexDirection: "row", paddingHorizontal: SPACING.xs },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: 10 },
  indicator: {
    width: 54,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.tile,
  },
  badge: {
    position: "absolute",
    top: 5,
    left: "50%",
    marginLeft: 7,
    minWidth: 20,
    paddingHorizontal: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
});
