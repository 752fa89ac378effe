import { useState } from "react";

import { errorText, useKeys, useTranslation } from "../../kit";
import { PinPage } from "./PinPage";

interface NewPinProps {
  title: string;
  body: string;
  /** If it rejects, the cause is shown and the entry starts again. */
  onChosen: (pin: string) => unknown;
  onBack: () => void;
  testID?: string;
}

/** Asks for a PIN twice. */
export function NewPin({ title, body, onChosen, onBack, testID }: NewPinProps) {
  const { t } = useTranslation("lock");
  const [first, setFirst] = useState<string>();
  const [notice, setNotice] = useState<string>();

  function startAgain(because?: string) {
    setFirst(undefined);
    setNotice(because);
  }

  function take(pin: string) {
    setNotice(undefined);
    if (first === undefined) return setFirst(pin);
    if (pin !== first) return startAgain(t("mismatch"));
    return Promise.resolve()
      .then(() => onChosen(pin))
      .catch((error: unknown) => startAgain(errorText(error)));
  }

  const back = first === undefined ? onBack : () => startAgain();
  useKeys({ Escape: back });
  return (
    <PinPage
      testID={testID}
      title={first === undefined ? title : t("repeat")}
      body={body}
      notice={notice}
      onBack={back}
      onSubmit={take}
    />
  );
}
