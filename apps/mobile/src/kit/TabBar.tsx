import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radius, size, space, textScale } from "@photo-vault/design";

import type { Action } from "./Button";
import { Icon, Spinner } from "./Icon";
import type { Glyph } from "./Icon";
import { Tap } from "./Tap";
import { Text } from "./Text";
import { makeStyles } from "./theme";
import { useAction } from "./use-action";
import { useRoom } from "./use-room";

export interface BarItem extends Action {
  icon: Glyph;
  selected?: boolean;
  disabled?: boolean;
  /** A count, shown when above zero. */
  badge?: number;
}

function BarButton({ item, role }: { item: BarItem; role: "tab" | "button" }) {
  const styles = useStyles();
  const [run, busy] = useAction(item.onPress);
  const { cramped } = useRoom();
  const isTab = role === "tab";
  const tone = isTab && !item.selected ? "secondary" : "text";
  return (
    <Tap
      role={role}
      aria-selected={isTab ? item.selected : undefined}
      chosen={isTab ? undefined : item.selected}
      disabled={item.disabled}
      testID={item.testID}
      onPress={run}
      style={[styles.button, (cramped || !isTab) && styles.byLabel]}
    >
      {isTab && item.selected && <View style={styles.marker} />}
      {busy ? <Spinner /> : <Icon icon={item.icon} tone={tone} filled={!isTab && item.selected} />}
      <Text variant="small" tone={tone} numberOfLines={1} maxFontSizeMultiplier={textScale.inBars}>
        {item.label}
      </Text>
      {item.badge ? (
        <View style={styles.badge}>
          <Text variant="small" tone="onFill" maxFontSizeMultiplier={1}>
            {item.badge > 99 ? "99+" : item.badge}
          </Text>
        </View>
      ) : null}
    </Tap>
  );
}

function Bar({ role, children }: { role: "tablist" | "toolbar"; children: ReactNode }) {
  return (
    <View role={role} style={useStyles().bar}>
      {children}
    </View>
  );
}

/** The inset bar below the main screens. It takes its own room and never covers content. */
export function TabBar({ tabs }: { tabs: readonly BarItem[] }) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.md);
  return (
    <View style={[useStyles().dock, { paddingBottom }]}>
      <Bar role="tablist">
        {tabs.map((tab) => (
          <BarButton key={tab.label} item={tab} role="tab" />
        ))}
      </Bar>
    </View>
  );
}

/** The same bar with up to five actions, for a Screen's footer. */
export function ActionBar({ actions }: { actions: readonly BarItem[] }) {
  return (
    <Bar role="toolbar">
      {actions.map((action) => (
        <BarButton key={action.label} item={action} role="button" />
      ))}
    </Bar>
  );
}

interface ToolBarProps<Tool extends string> {
  tools: Record<Tool, Glyph>;
  value: Tool;
  labelOf: (tool: Tool) => string;
  onChange: (tool: Tool) => void;
}

/** The same bar as a choice between an editor's tools. */
export function ToolBar<Tool extends string>({
  tools,
  value,
  labelOf,
  onChange,
}: ToolBarProps<Tool>) {
  return (
    <Bar role="tablist">
      {(Object.keys(tools) as Tool[]).map((tool) => {
        const item = {
          icon: tools[tool],
          label: labelOf(tool),
          selected: tool === value,
          testID: `tool-${tool}`,
          onPress: () => onChange(tool),
        };
        return <BarButton key={tool} item={item} role="tab" />;
      })}
    </Bar>
  );
}

const useStyles = makeStyles((colors) => ({
  dock: { paddingTop: space.sm, paddingHorizontal: space.md, backgroundColor: colors.page },
  bar: {
    width: "100%",
    maxWidth: size.readable,
    alignSelf: "center",
    flexDirection: "row",
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderWidth: size.border,
    borderRadius: radius.card,
  },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: size.tab,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
  },
  // A long word takes the room that a short one leaves.
  byLabel: { flexBasis: "auto", minWidth: size.touch },
  marker: {
    position: "absolute",
    top: -size.border,
    left: 14,
    right: 14,
    height: 2,
    backgroundColor: colors.fill,
  },
  badge: {
    position: "absolute",
    top: space.xs,
    left: "55%",
    minWidth: 16,
    alignItems: "center",
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.fill,
  },
}));
