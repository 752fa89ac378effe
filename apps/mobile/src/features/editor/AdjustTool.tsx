import { useState } from "react";

import type { Adjustments } from "@photo-vault/studio";

import { Chips, useTranslation } from "../../kit";
import { Dial } from "../../session/studio";

export function AdjustTool(props: { value: Adjustments; onChange: (value: Adjustments) => void }) {
  const { value, onChange } = props;
  const { t } = useTranslation("studio");
  const [name, setName] = useState<keyof Adjustments>("brightness");
  const options = (Object.keys(value) as (keyof Adjustments)[]).map((each) => ({
    value: each,
    label: t(`editor.adjustment.${each}`),
  }));
  return (
    <>
      <Chips options={options} value={name} onChange={setName} />
      <Dial
        key={name}
        label={t(`editor.adjustment.${name}`)}
        value={value[name]}
        min={-1}
        max={1}
        reading={String(Math.round(100 * value[name]))}
        onChange={(amount) => onChange({ ...value, [name]: amount })}
      />
    </>
  );
}
