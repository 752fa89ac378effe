import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import CircleX from "lucide-react-native/icons/circle-x";
import { useState } from "react";

import { checkNames, runCheck } from "@photo-vault/vault";
import type { CheckName, CheckResult } from "@photo-vault/vault";

import { Banner, Button, Icon, Rows, Screen, Text, useTranslation, ValueRow } from "../../kit";
import { useSession } from "../../session/engine";

const marks = {
  passed: { icon: CircleCheck, tone: "success" },
  failed: { icon: CircleX, tone: "danger" },
  unavailable: { icon: CircleAlert, tone: "warning" },
  notFlat: { icon: CircleAlert, tone: "warning" },
} as const;

export function SelfCheckScreen() {
  const { t } = useTranslation("security");
  const { ports, signal } = useSession();
  const [results, setResults] = useState<Partial<Record<CheckName, CheckResult>>>({});

  async function run() {
    setResults({});
    for (const name of checkNames) {
      if (signal.aborted) return;
      const result = await runCheck(ports, name, signal);
      setResults((before) => ({ ...before, [name]: result }));
    }
  }

  const footer = (
    <Button kind="primary" label={t("selfCheck.run")} testID="run-self-check" onPress={run} />
  );
  return (
    <Screen title={t("selfCheck.title")} footer={footer} testID="self-check-screen">
      <Text tone="secondary">{t("selfCheck.body")}</Text>
      <Rows>
        {checkNames.map((name) => {
          const result = results[name];
          return (
            <ValueRow
              key={name}
              testID={`check-${name}`}
              label={t(`selfCheck.names.${name}`)}
              detail={t(`selfCheck.results.${result ?? "notRun"}`)}
              leading={
                result ? <Icon {...marks[result]} /> : <Icon icon={CircleDashed} tone="tertiary" />
              }
            />
          );
        })}
      </Rows>
      {Object.values(results).includes("failed") && (
        <Banner tone="danger" text={t("selfCheck.advice")} />
      )}
    </Screen>
  );
}
