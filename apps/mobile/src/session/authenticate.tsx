import { ask, i18n, PinPad, Sheet, Text } from "../kit";
import { getEngine, useEngine, withSystemDialog } from "./engine";

function PinQuestion({ reason, say }: { reason?: string; say: (yes: true | null) => void }) {
  const waiting = useEngine((state) => state.waitMs > 0);
  return (
    <Sheet testID="second-auth" title={i18n.t("title", { ns: "lock" })} onClose={() => say(null)}>
      {reason ? <Text tone="secondary">{reason}</Text> : null}
      <PinPad
        disabled={waiting}
        notice={waiting ? i18n.t("mustWait", { ns: "errors" }) : undefined}
        onSubmit={async (pin) => {
          await getEngine().confirmPin(pin);
          say(true);
        }}
      />
    </Sheet>
  );
}

/**
 * The second authentication: biometrics where they are on, or else the open vault's own PIN.
 * False if the user gives up or the vault locks. It never throws.
 */
export async function authenticate(reason?: string): Promise<boolean> {
  const engine = getEngine();
  const { session, biometrics } = engine.state.getState();
  if (!session) return false;
  if (biometrics && session.kind !== "decoy") {
    const prompt = i18n.t("biometrics.prompt", { ns: "lock" });
    const passed = await withSystemDialog(() => engine.confirmWithBiometrics(prompt)).then(
      () => true,
      () => false,
    );
    if (session.signal.aborted) return false;
    if (passed) return true;
  }
  const answer = await ask<true>((say) => <PinQuestion reason={reason} say={say} />);
  return answer === true && !session.signal.aborted;
}
