import { useRef, useState } from "react";

import {
  ask,
  Button,
  errorText,
  ProgressBar,
  Rows,
  Sheet,
  SwitchRow,
  Text,
  useTranslation,
} from "../../kit";

/** Queues one file. */
type Sender = (clean: boolean) => Promise<unknown>;

interface SendSheetProps {
  name: string;
  senders: readonly Sender[];
  answer: (done: true | null) => void;
}

function SendSheet({ name, senders, answer }: SendSheetProps) {
  const { t } = useTranslation("chat");
  const [clean, setClean] = useState(true);
  const [waiting, setWaiting] = useState(senders);
  const [error, setError] = useState<string>();
  const closed = useRef(false);

  /** Each file goes or stays by itself. Those that stay can be tried again with the switch off. */
  async function send() {
    setError(undefined);
    let left = waiting;
    for (const sender of waiting) {
      if (closed.current) return;
      try {
        await sender(clean);
        left = left.filter((other) => other !== sender);
        setWaiting(left);
      } catch (fault) {
        setError(errorText(fault));
      }
    }
    if (left.length === 0) answer(true);
  }

  function close() {
    closed.current = true;
    answer(null);
  }

  const title = t("attach.question", { count: waiting.length || senders.length, name });
  return (
    <Sheet title={title} onClose={close}>
      <Rows>
        <SwitchRow
          testID="send-clean"
          label={t("attach.clean")}
          detail={clean ? undefined : t("attach.asItIs")}
          on={clean}
          onChange={setClean}
        />
      </Rows>
      {waiting.length < senders.length && (
        <ProgressBar label={title} value={1 - waiting.length / senders.length} />
      )}
      {error && (
        <Text tone="danger" role="alert">
          {error}
        </Text>
      )}
      <Button kind="primary" testID="confirm" label={t("send")} onPress={send} />
    </Sheet>
  );
}

/** Answers whether all were queued. */
export async function askAndSend(name: string, senders: readonly Sender[]): Promise<boolean> {
  const done = await ask<true>((answer) => <SendSheet {...{ name, senders, answer }} />);
  return done === true;
}
