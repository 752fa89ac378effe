import { LockScreen } from "../features/lock/LockScreen";
import { PinSetupScreen } from "../features/lock/PinSetupScreen";
import { WelcomeScreen } from "../features/welcome/WelcomeScreen";
import { Overlays } from "../kit";
import { useEngine } from "../session/engine";
import { Navigator } from "./Navigator";

const sessionNumbers = new WeakMap<object, number>();
let sessionCount = 0;

function numberOf(session: object): number {
  if (!sessionNumbers.has(session)) sessionNumbers.set(session, ++sessionCount);
  return sessionNumbers.get(session) ?? 0;
}

/** Shows what the engine's phase allows. No screen or sheet outlives its phase or its session. */
export function Gate() {
  const phase = useEngine((state) => state.phase);
  const session = useEngine((state) => state.session);
  return (
    <Overlays
      key={session ? numberOf(session) : phase}
      mute={phase === "locked" || phase === "busy"}
    >
      {phase === "welcome" && <WelcomeScreen />}
      {phase === "pinSetup" && <PinSetupScreen />}
      {phase === "locked" && <LockScreen />}
      {phase === "open" && <Navigator />}
    </Overlays>
  );
}
