import ChevronDown from "lucide-react-native/icons/chevron-down";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { View } from "react-native";

import { size, space } from "@photo-vault/design";
import type { ItemRow } from "@photo-vault/vault";

import { formatWallTime, i18n, Icon, makeStyles, Tap, Text, useTranslation } from "../../kit";
import { HEADING_HEIGHT, withRange } from "./grid-model";
import type { Stretch } from "./grid-model";

export const monthName = (row: ItemRow | undefined, short = false): string =>
  row?.sortTime
    ? formatWallTime(row.sortTime, short ? "shortMonth" : "month")
    : i18n.t(short ? "noDate" : "unknownDate");

interface MonthHeadingsProps {
  rows: readonly ItemRow[];
  months: readonly Stretch[];
  edge: number;
  selected: ReadonlySet<string> | null;
  onSelect?: (ids: Set<string>) => void;
  /** Offers the other months, where there are enough to get lost in. */
  onJump?: () => void;
}

function Heading({ month, ...props }: MonthHeadingsProps & { month: Stretch }) {
  const { rows, months, edge, selected, onSelect, onJump } = props;
  const styles = useStyles();
  const { t } = useTranslation("vault");
  const count = month.end - month.start;
  const style = [
    styles.heading,
    month === months[0] && styles.first,
    month === months.at(-1) ? styles.last : { width: count * (edge + size.gutter) },
  ];
  const title = (
    <Text
      variant="strong"
      role="heading"
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      style={styles.title}
    >
      {monthName(rows[month.start], months.length > 1 && count === 1)}
    </Text>
  );
  if (selected) {
    const all = rows.slice(month.start, month.end).every(({ id }) => selected.has(id));
    const toggle = () => onSelect?.(withRange(selected, rows, [month.start, month.end - 1], !all));
    return (
      <Tap role="checkbox" aria-checked={all} onPress={toggle} style={style}>
        {title}
        <Icon icon={all ? CircleCheck : Circle} size={18} tone={all ? "fill" : "tertiary"} />
      </Tap>
    );
  }
  if (!onJump) return <View style={style}>{title}</View>;
  return (
    <Tap accessibilityHint={t("goToMonth")} onPress={onJump} style={style}>
      {title}
      <Icon icon={ChevronDown} size={16} tone="tertiary" />
    </Tap>
  );
}

/** The name of each month that starts on the next line, above its first tile. */
export function MonthHeadings(props: MonthHeadingsProps) {
  return (
    <View style={useStyles().line}>
      {props.months.map((month) => (
        <Heading key={month.start} {...props} month={month} />
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  line: { height: HEADING_HEIGHT, flexDirection: "row", backgroundColor: colors.page },
  heading: { flexDirection: "row", alignItems: "center", gap: space.xs, paddingLeft: space.sm },
  first: { paddingLeft: space.page },
  last: { flex: 1 },
  title: { flexShrink: 1 },
}));
