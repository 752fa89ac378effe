import ChevronDown from "lucide-react-native/icons/chevron-down";
import { View } from "react-native";

import { space } from "@photo-vault/design";
import type { ItemRow } from "@photo-vault/vault";

import { formatWallTime, i18n, Icon, makeStyles, Tap, Text, useTranslation } from "../../kit";
import { HEADING_HEIGHT } from "./grid-model";

export const monthName = (row: ItemRow | undefined): string =>
  row?.sortTime ? formatWallTime(row.sortTime, "month") : i18n.t("unknownDate");

interface MonthHeadingProps {
  name: string;
  /** Offers the other months, where there are enough to get lost in. */
  onJump?: () => void;
  /** Present while selecting. */
  choice?: { all: boolean; toggle: () => void };
}

export function MonthHeading({ name, onJump, choice }: MonthHeadingProps) {
  const styles = useStyles();
  const { t } = useTranslation("vault");
  const title = (
    <Text variant="strong" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
      {name}
    </Text>
  );
  return (
    <View style={styles.heading}>
      {onJump ? (
        <Tap accessibilityHint={t("goToMonth")} onPress={onJump} style={styles.target}>
          {title}
          <Icon icon={ChevronDown} size={16} tone="tertiary" />
        </Tap>
      ) : (
        <View style={styles.target}>{title}</View>
      )}
      {choice && (
        <Tap onPress={choice.toggle} style={styles.target}>
          <Text variant="caption" tone="link" maxFontSizeMultiplier={1.4}>
            {t(choice.all ? "deselect" : "selectMonth")}
          </Text>
        </Tap>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  heading: {
    height: HEADING_HEIGHT,
    flexDirection: "row",
    justifyContent: "space-between",
    backgroundColor: colors.page,
  },
  target: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.page,
  },
}));
