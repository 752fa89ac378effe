import { sizeOf } from "@photo-vault/vault";
import type { ItemRow } from "@photo-vault/vault";

import {
  errorText,
  formatBytes,
  formatDate,
  formatDuration,
  formatWallTime,
  Rows,
  Sheet,
  Text,
  useTranslation,
  ValueRow,
} from "../../kit";
import { useVault } from "../../session/engine";
import { useLibrary } from "../../session/library";

function Facts({ row }: { row: ItemRow }) {
  const { t } = useTranslation(["viewer", "vault", "common"]);
  const { cloud } = useVault();
  const { data: item, error } = useLibrary(row.id, ({ items }) => items.get(row.id));
  if (!item) return error ? <Text tone="danger">{errorText(error)}</Text> : null;
  const taken = row.sortTime ? formatWallTime(row.sortTime, "dateTime") : t("common:unknownDate");
  return (
    <>
      <Rows>
        <ValueRow label={t("taken")} value={taken} />
        <ValueRow label={t("added")} value={formatDate(item.addedAt, "dateTime")} />
        {item.width && item.height ? (
          <ValueRow label={t("dimensions")} value={`${item.width} × ${item.height}`} />
        ) : null}
        {item.durationMs ? (
          <ValueRow label={t("length")} value={formatDuration(item.durationMs)} />
        ) : null}
        <ValueRow label={t("size")} value={formatBytes(sizeOf(item))} />
        <ValueRow
          label={t("backup")}
          value={t(`vault:sync.${cloud ? row.syncState : "localOnly"}`)}
        />
      </Rows>
      <Rows title={t("files", { count: item.parts.length })}>
        {item.parts.map((part) => (
          <ValueRow
            key={part.id}
            label={part.role === "original" ? item.name : part.name}
            detail={`${t(`role.${part.role}`)} · ${part.mime}`}
            value={formatBytes(part.size)}
          />
        ))}
      </Rows>
    </>
  );
}

export function Details({ row, onClose }: { row: ItemRow; onClose: () => void }) {
  const { t } = useTranslation("viewer");
  return (
    <Sheet title={t("details")} testID="details" onClose={onClose}>
      <Facts row={row} />
    </Sheet>
  );
}
