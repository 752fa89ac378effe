import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { onPhoto, space } from "@photo-vault/design";
import { findPage, isOutline, renderPage, turnPage, wholePhoto } from "@photo-vault/studio";
import type { Corners, Point, ScanPage, Size } from "@photo-vault/studio";

import { Button, errorText, IconButton, Spinner, Text, useTranslation } from "../../kit";
import {
  Fitted,
  Handle,
  Painted,
  StagePage,
  useCornerNames,
  useLoaded,
  usePainting,
  useStudio,
} from "../../session/studio";

const SHOWN_EDGE = 1200;
const RESULT = 96;

interface OutlineProps {
  box: Size;
  corners: Corners;
  onChange: (corners: Corners) => void;
}

function Outline({ box, corners, onChange }: OutlineProps) {
  const names = useCornerNames();
  const page = `M${corners.map(({ x, y }) => `${x * box.width} ${y * box.height}`).join("L")}z`;
  function move(index: number, to: Point) {
    const next = corners.map((corner, at) => (at === index ? to : corner)) as Corners;
    if (isOutline(next)) onChange(next);
  }
  return (
    <>
      <Svg {...box} pointerEvents="none" style={StyleSheet.absoluteFill}>
        <Path d={`M0 0V${box.height}H${box.width}V0z${page}`} fill={onPhoto.backing} />
        <Path d={page} fill="none" stroke={onPhoto.text} strokeWidth={2} />
      </Svg>
      {corners.map((corner, index) => (
        <Handle
          key={index}
          testID={`corner-${index}`}
          label={names[index] ?? ""}
          box={box}
          at={corner}
          onMove={(to) => move(index, to)}
        />
      ))}
    </>
  );
}

function Result({ picture, corners }: { picture: Uint8Array; corners: Corners }) {
  const painting = usePainting(
    useMemo(
      () => ({ kind: "straighten" as const, picture, corners, maxEdge: 3 * RESULT }),
      [picture, corners],
    ),
  );
  return painting ? <Painted {...painting} /> : null;
}

interface PageReviewProps {
  page: ScanPage;
  number: number;
  /** Left out until the user has moved them. */
  chosen: Corners | undefined;
  onChange: (corners: Corners) => void;
  onDelete: () => Promise<void>;
  onDone: () => void;
}

export function PageReview({ page, number, chosen, onChange, onDelete, onDone }: PageReviewProps) {
  const { t } = useTranslation(["studio", "common"]);
  const studio = useStudio();
  const { data, error } = useLoaded(page.id, async () => ({
    photo: await renderPage(studio.vault, page, SHOWN_EDGE),
    found: await findPage(studio, page),
  }));
  const corners = chosen ?? data?.found ?? wholePhoto;
  const hint = t(data?.found === null && !chosen ? "scan.notFound" : "scan.adjust");
  const footer = (
    <>
      <View style={styles.row}>
        <View role="img" aria-label={t("scan.result")} style={styles.result}>
          {data ? <Result picture={data.photo.jpeg} corners={corners} /> : !error && <Spinner />}
        </View>
        <Text variant="caption" tone={error ? "danger" : "secondary"} style={styles.fill}>
          {error ? errorText(error) : hint}
        </Text>
        <IconButton
          icon={RotateCw}
          label={t("editor.rotate")}
          disabled={!data}
          onPress={() => onChange(turnPage(corners))}
        />
      </View>
      <Button kind="primary" testID="scan-keep" label={t("scan.keep")} onPress={onDone} />
    </>
  );
  return (
    <StagePage
      testID="scan-review"
      title={t("scan.page", { number })}
      onBack={onDone}
      actions={<IconButton icon={Trash2} label={t("common:delete")} onPress={onDelete} />}
      footer={footer}
    >
      {data && (
        <Fitted to={data.photo}>
          {(box) => (
            <>
              <Painted bytes={data.photo.jpeg} />
              <Outline box={box} corners={corners} onChange={onChange} />
            </>
          )}
        </Fitted>
      )}
    </StagePage>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  fill: { flex: 1 },
  result: { width: RESULT, height: RESULT, alignItems: "center", justifyContent: "center" },
});
