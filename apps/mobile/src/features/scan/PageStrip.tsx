import { FlatList, View } from "react-native";

import { size, space } from "@photo-vault/design";
import { straighten } from "@photo-vault/studio";
import type { Corners, Painting, ScanPage } from "@photo-vault/studio";

import { makeStyles, Tap, Text, useTranslation } from "../../kit";
import { Painted, useLoaded, useStudio } from "../../session/studio";

const HEIGHT = 56;

/** By the corners, or while those are the detector's, by the page. Both go with the screen. */
const drawn = new WeakMap<object, Promise<Painting>>();

function Miniature({ page, corners }: { page: ScanPage; corners: Corners | undefined }) {
  const studio = useStudio();
  const { data } = useLoaded(page.id, () => {
    const painting = drawn.get(corners ?? page) ?? straighten(studio, page, corners, 3 * HEIGHT);
    drawn.set(corners ?? page, painting);
    return painting;
  });
  return data ? <Painted {...data} /> : null;
}

interface PageStripProps {
  pages: ScanPage[];
  corners: Record<string, Corners>;
  onOpen: (page: ScanPage) => void;
}

export function PageStrip({ pages, corners, onOpen }: PageStripProps) {
  const { t } = useTranslation("studio");
  const styles = useStyles();
  if (pages.length === 0) {
    return (
      <View style={styles.strip}>
        <Text tone="secondary">{t("scan.hint")}</Text>
      </View>
    );
  }
  // Inverted, so that the newest page is always in view.
  const newestFirst = pages.map((page, index) => ({ page, number: index + 1 })).reverse();
  return (
    <View style={styles.strip}>
      <FlatList
        horizontal
        inverted
        data={newestFirst}
        windowSize={2}
        showsHorizontalScrollIndicator={false}
        keyExtractor={({ page }) => page.id}
        style={styles.list}
        renderItem={({ item: { page, number } }) => (
          <Tap
            testID="scan-page"
            aria-label={t("scan.page", { number })}
            onPress={() => onOpen(page)}
            style={styles.page}
          >
            <Miniature page={page} corners={corners[page.id]} />
          </Tap>
        )}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: { minHeight: HEIGHT, alignItems: "center", justifyContent: "center" },
  list: { flexGrow: 0, maxWidth: "100%" },
  page: {
    width: size.touch,
    height: HEIGHT,
    marginHorizontal: space.xs,
    backgroundColor: colors.tile,
  },
}));
