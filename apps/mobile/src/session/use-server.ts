import { useEffect, useEffectEvent, useState } from "react";

import { AppError } from "@photo-vault/core";
import type { Session } from "@photo-vault/vault";

import { useFocused } from "../kit";
import { useSession } from "./engine";

/** Only for screens that the demo and the decoy cannot reach. */
export function useAccount(): NonNullable<Session["account"]> {
  const { account } = useSession();
  if (!account) throw new AppError("forbidden");
  return account;
}

/** What the server answers, asked again when the screen comes to the front or the connection returns. */
export function useServer<Data>(read: () => Promise<Data>) {
  const { live } = useAccount();
  const focused = useFocused();
  const ask = useEffectEvent(read);
  const [round, setRound] = useState(0);
  const [answer, setAnswer] = useState<{ data?: Data; error?: unknown }>({});

  useEffect(
    () => live.status.subscribe(({ connected }) => connected && setRound((last) => last + 1)),
    [live],
  );
  useEffect(() => {
    if (!focused) return;
    let wanted = true;
    ask().then(
      (data) => wanted && setAnswer({ data }),
      (error: unknown) => wanted && setAnswer({ error }),
    );
    return () => void (wanted = false);
  }, [focused, round]);

  function reload(): void {
    setAnswer(({ data }) => ({ data }));
    setRound((last) => last + 1);
  }
  return { ...answer, reload };
}
