import { useMemo } from "react";
import { ScrollView, View } from "react-native";

import { radius, space } from "@photo-vault/design";
import { filters, largestCrop, unedited } from "@photo-vault/studio";
import type { Filter } from "@photo-vault/studio";
import type { Rendering } from "@photo-vault/vault";

import { makeStyles, Tap, Text, useTranslation } from "../../kit";
import { Painted, usePainting } from "../../session/studio";

const SWATCH = 60;

function Swatch({ photo, filter }: { photo: Rendering; filter: Filter }) {
  const job = useMemo(() => {
    const shape = { ...unedited.shape, crop: largestCrop(photo.height / photo.width) };
    return { kind: "edit" as const, picture: photo.jpeg, edit: { ...unedited, shape, filter } };
  }, [photo, filter]);
  const painting = usePainting(job);
  return painting ? <Painted {...painting} /> : null;
}

interface FilterToolProps {
  /** Small, since it is drawn once for each filter. */
  photo: Rendering;
  value: Filter;
  onChange: (filter: Filter) => void;
}

export function FilterTool({ photo, value, onChange }: FilterToolProps) {
  const { t } = useTranslation("studio");
  const styles = useStyles();
  return (
    <View>
      <ScrollView horizontal role="radiogroup" showsHorizontalScrollIndicator={false}>
        {(Object.keys(filters) as Filter[]).map((filter) => (
          <Tap
            key={filter}
            role="radio"
            aria-checked={filter === value}
            testID={`filter-${filter}`}
            onPress={() => onChange(filter)}
            style={styles.choice}
          >
            <View style={[styles.swatch, filter === value && styles.selected]}>
              <Swatch photo={photo} filter={filter} />
            </View>
            <Text variant="caption" tone={filter === value ? "text" : "secondary"}>
              {t(`editor.filter.${filter}`)}
            </Text>
          </Tap>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  choice: { alignItems: "center", gap: space.xs, marginRight: space.xs },
  swatch: {
    width: SWATCH,
    height: SWATCH,
    overflow: "hidden",
    borderWidth: 2,
    borderColor: colors.page,
    borderRadius: radius.control,
    backgroundColor: colors.tile,
  },
  selected: { borderColor: colors.text },
}));
