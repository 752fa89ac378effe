import ChevronRight from "lucide-react-native/icons/chevron-right";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { View } from "react-native";

import { radius, size, space } from "@photo-vault/design";

import { Icon, Spinner } from "./Icon";
import type { Glyph } from "./Icon";
import { Tap } from "./Tap";
import { Text } from "./Text";
import { makeStyles } from "./theme";
import { useAction } from "./use-action";
import { useRoom } from "./use-room";

/** A bordered card of rows, with an overline above and a note below. */
export function Rows(props: { title?: string; note?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {props.title ? (
        <Text variant="overline" tone="secondary" role="heading">
          {props.title}
        </Text>
      ) : null}
      <View style={styles.card}>
        <View style={styles.hideFirstDivider}>{props.children}</View>
      </View>
      {props.note ? (
        <Text variant="caption" tone="secondary">
          {props.note}
        </Text>
      ) : null}
    </View>
  );
}

interface RowProps {
  label: string;
  detail?: string;
  icon?: Glyph;
  /** In place of an icon: an avatar, a thumbnail, a swatch. */
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  danger?: boolean;
  disabled?: boolean;
  testID?: string;
}

function RowContent({ label, detail, icon, leading, value, trailing, danger }: RowProps) {
  const styles = useStyles();
  const { largeText } = useRoom();
  const end = (
    <>
      {value ? (
        <Text tone="secondary" style={!largeText && styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );
  return (
    <>
      {icon ? <Icon icon={icon} tone={danger ? "danger" : "secondary"} /> : leading}
      <View style={styles.words}>
        <Text tone={danger ? "danger" : "text"}>{label}</Text>
        {detail ? (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        ) : null}
        {largeText && end}
      </View>
      {!largeText && end}
    </>
  );
}

export function ValueRow(props: RowProps) {
  return (
    <View testID={props.testID} style={useStyles().row}>
      <RowContent {...props} />
    </View>
  );
}

/** Leads somewhere, or with `chevron={false}` does something at once. */
export function LinkRow(props: RowProps & { onPress: () => unknown; chevron?: boolean }) {
  const { chevron = !props.danger, testID, disabled } = props;
  const [run, busy] = useAction(props.onPress);
  return (
    <Tap testID={testID} disabled={disabled} onPress={run} style={useStyles().row}>
      <RowContent {...props} />
      {busy ? <Spinner /> : chevron && <Icon icon={ChevronRight} size={18} tone="tertiary" />}
    </Tap>
  );
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow(props: RowProps & { on: boolean; onChange: (on: boolean) => unknown }) {
  const { on, testID, disabled } = props;
  const styles = useStyles();
  const [run] = useAction(() => props.onChange(!on));
  return (
    <Tap
      role="switch"
      aria-checked={on}
      testID={testID}
      disabled={disabled}
      onPress={run}
      style={styles.row}
    >
      <RowContent {...props} />
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={[styles.thumb, on && styles.thumbOn]} />
      </View>
    </Tap>
  );
}

export function ChoiceRow(props: RowProps & { selected: boolean; onPress: () => unknown }) {
  const { selected, testID, disabled } = props;
  const [run] = useAction(props.onPress);
  return (
    <Tap
      role="radio"
      aria-checked={selected}
      testID={testID}
      disabled={disabled}
      onPress={run}
      style={useStyles().row}
    >
      <RowContent {...props} />
      <Icon icon={selected ? CircleCheck : Circle} tone={selected ? "fill" : "tertiary"} />
    </Tap>
  );
}

const useStyles = makeStyles((colors) => ({
  group: { gap: space.sm },
  card: {
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderWidth: size.border,
    borderRadius: radius.card,
    overflow: "hidden",
  },
  hideFirstDivider: { marginTop: -size.border },
  row: {
    minHeight: size.touch + space.xs,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
    borderTopWidth: size.border,
    borderTopColor: colors.outline,
  },
  words: { flex: 1 },
  value: { maxWidth: "55%", textAlign: "right" },
  track: {
    width: 42,
    height: 24,
    justifyContent: "center",
    paddingHorizontal: 3,
    borderRadius: radius.round,
    borderWidth: size.border,
    borderColor: colors.tertiary,
  },
  trackOn: { backgroundColor: colors.fill, borderColor: colors.fill },
  thumb: { width: 16, height: 16, borderRadius: radius.round, backgroundColor: colors.tertiary },
  thumbOn: { alignSelf: "flex-end", backgroundColor: colors.onFill },
}));
