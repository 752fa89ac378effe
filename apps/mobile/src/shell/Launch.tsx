import { useEffect, useState } from "react";

import { Defences } from "../features/lock/Defences";
import { restoreLanguage } from "../kit";
import { startEngine } from "../session/engine";
import { services } from "../session/services";
import { Gate } from "./Gate";
import { Failure, Recovery } from "./Recovery";

/** Starts the engine, and shows the app once it runs. */
export function Launch() {
  const [stage, setStage] = useState<"starting" | "started" | { error: unknown }>("starting");

  useEffect(() => {
    if (stage !== "starting") return;
    Promise.all([startEngine(), restoreLanguage()])
      .then(services)
      .then(
        () => setStage("started"),
        (error: unknown) => setStage({ error }),
      );
  }, [stage]);

  if (stage === "starting") return null;
  if (stage !== "started") {
    return <Failure error={stage.error} onRetry={() => setStage("starting")} />;
  }
  return (
    <>
      <Recovery>
        <Gate />
      </Recovery>
      <Defences />
    </>
  );
}
