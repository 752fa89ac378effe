import Monitor from "lucide-react-native/icons/monitor";
import Smartphone from "lucide-react-native/icons/smartphone";

import { deviceRoutes } from "@photo-vault/core";
import type { Device } from "@photo-vault/core";

import {
  Button,
  confirm,
  formatDate,
  Rows,
  Screen,
  showStatus,
  Text,
  useTranslation,
  ValueRow,
} from "../../kit";
import { unlessLocked } from "../../session/engine";
import { useAccount, useServer } from "../../session/use-server";
import { Unanswered } from "./Unanswered";

const iconOf = ({ platform }: Device) => (platform === "web" ? Monitor : Smartphone);

function OtherDevice({ device, onChange }: { device: Device; onChange: () => void }) {
  const { t } = useTranslation("account");
  const { api } = useAccount();
  const { id, name, platform, lastSeenAt, unsynced } = device;

  function describeLoss(report: Device["unsynced"] | undefined): string {
    if (!report) return t("devices.lossUnknown");
    const date = formatDate(report.at, "dateTime");
    if (report.count === 0) return t("devices.lossNone", { date });
    return t("devices.loss", { count: report.count, date });
  }

  async function revoke() {
    // The list may have been open for a while, and the question must rest on the newest count.
    const { devices } = await unlessLocked(api.call(deviceRoutes.list, {}));
    const newest = devices.find((other) => other.id === id);
    const agreed = await confirm({
      title: t("devices.question", { name }),
      body: [describeLoss(newest?.unsynced), t("devices.wipes")].join("\n\n"),
      action: t("signOut.action"),
      danger: true,
    });
    if (!agreed) return;
    await unlessLocked(api.call(deviceRoutes.revoke, { id })).finally(onChange);
    showStatus(t("devices.done", { name }));
  }

  const lines = [
    t(`devices.platforms.${platform}`),
    t("devices.lastSeen", { date: formatDate(lastSeenAt, "dateTime") }),
    unsynced?.count && t("devices.unsynced", { count: unsynced.count }),
  ];
  return (
    <ValueRow
      testID="device-row"
      icon={iconOf(device)}
      label={name}
      detail={lines.filter(Boolean).join("\n")}
      trailing={<Button label={t("signOut.action")} testID="device-sign-out" onPress={revoke} />}
    />
  );
}

export function DevicesScreen() {
  const { t } = useTranslation("account");
  const { api } = useAccount();
  const answer = useServer(() => api.call(deviceRoutes.list, {}));
  const current = answer.data?.devices.find((device) => device.current);
  const others = answer.data?.devices.filter((device) => !device.current) ?? [];
  return (
    <Screen title={t("devices.title")} testID="devices-screen">
      {!current && <Unanswered {...answer} />}
      {current && (
        <Rows title={t("devices.current")}>
          <ValueRow
            icon={iconOf(current)}
            label={current.name}
            detail={t(`devices.platforms.${current.platform}`)}
          />
        </Rows>
      )}
      {current && others.length === 0 && <Text tone="secondary">{t("devices.none")}</Text>}
      {others.length > 0 && (
        <Rows title={t("devices.others")} note={t("devices.note")}>
          {others.map((device) => (
            <OtherDevice key={device.id} device={device} onChange={answer.reload} />
          ))}
        </Rows>
      )}
    </Screen>
  );
}
