import { Fragment, useRef, useState } from "react";
import type { ReactNode } from "react";
import { create } from "zustand";

import { Button } from "../Button";
import { Field } from "../Field";
import { i18n } from "../i18n";
import type { Glyph } from "../Icon";
import { ChoiceRow, LinkRow, Rows } from "../Rows";
import { errorText } from "../status";
import { Text } from "../Text";
import { useAction } from "../use-action";
import { Sheet } from "./Sheet";

interface Question {
  view: ReactNode;
  dismiss: () => void;
}

/** The last is on top. */
export const useQuestions = create<{ open: Question[] }>(() => ({ open: [] }));

let asked = 0;

/** Shows a question above the screens until it is answered. Closing it or a lock answers null. */
export function ask<Answer>(render: (answer: (value: Answer | null) => void) => ReactNode) {
  return new Promise<Answer | null>((resolve) => {
    const answer = (value: Answer | null) => {
      useQuestions.setState(({ open }) => ({ open: open.filter((other) => other !== question) }));
      resolve(value);
    };
    const view = <Fragment key={++asked}>{render(answer)}</Fragment>;
    const question = { view, dismiss: () => answer(null) };
    useQuestions.setState(({ open }) => ({ open: [...open, question] }));
  });
}

interface Confirmation {
  title: string;
  body?: string;
  /** The label of the button that says yes. */
  action: string;
  danger?: boolean;
}

export async function confirm({ title, body, action, danger }: Confirmation): Promise<boolean> {
  const answer = await ask<true>((say) => (
    <Sheet title={title} onClose={() => say(null)}>
      {body ? <Text tone="secondary">{body}</Text> : null}
      <Button
        kind={danger ? "danger" : "primary"}
        label={action}
        testID="confirm"
        onPress={() => say(true)}
      />
      <Button kind="plain" label={i18n.t("cancel")} testID="cancel" onPress={() => say(null)} />
    </Sheet>
  ));
  return answer === true;
}

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: Glyph;
  leading?: ReactNode;
  danger?: boolean;
  disabled?: boolean;
  testID?: string;
}

/** A menu, or with `selected` a choice that ticks the present value. */
export function chooseOption<Value>(question: {
  title?: string;
  body?: string;
  options: readonly Option<Value>[];
  selected?: Value;
}): Promise<Value | null> {
  return ask<Value>((say) => (
    <Sheet title={question.title} onClose={() => say(null)}>
      {question.body ? <Text tone="secondary">{question.body}</Text> : null}
      <Rows>
        {question.options.map(({ value, ...row }, index) =>
          "selected" in question ? (
            <ChoiceRow
              key={index}
              {...row}
              selected={value === question.selected}
              onPress={() => say(value)}
            />
          ) : (
            <LinkRow key={index} {...row} chevron={false} onPress={() => say(value)} />
          ),
        )}
      </Rows>
    </Sheet>
  ));
}

interface TextQuestion {
  title: string;
  body?: string;
  label: string;
  action: string;
  initial?: string;
  maxLength?: number;
  secure?: boolean;
  danger?: boolean;
  /** Runs while the sheet is still open: if it throws, the cause shows and the text stays. */
  submit?: (text: string) => unknown;
}

function Prompt({ say, ...question }: TextQuestion & { say: (text: string | null) => void }) {
  const { initial = "", secure } = question;
  // The portal draws a frame late, so a quick Enter would submit stale state.
  const text = useRef(initial);
  const [edited, setEdited] = useState(false);
  const [error, setError] = useState<string>();
  const [submit, busy] = useAction(async () => {
    try {
      await question.submit?.(text.current);
      say(text.current);
    } catch (failure) {
      setError(errorText(failure));
    }
  });
  return (
    <Sheet title={question.title} sticky={edited} onClose={() => say(null)}>
      {question.body ? <Text tone="secondary">{question.body}</Text> : null}
      <Field
        autoFocus
        selectTextOnFocus
        autoCapitalize={secure ? "none" : "sentences"}
        autoCorrect={false}
        testID="prompt"
        label={question.label}
        maxLength={question.maxLength}
        secureTextEntry={secure}
        // Uncontrolled: the portal draws a frame later, which would move the caret.
        defaultValue={initial}
        error={error}
        submitBehavior="submit"
        onChangeText={(typed) => {
          text.current = typed;
          setEdited(typed !== initial);
          setError(undefined);
        }}
        onSubmitEditing={submit}
      />
      <Button
        kind={question.danger ? "danger" : "primary"}
        label={question.action}
        testID="confirm"
        busy={busy}
        onPress={submit}
      />
    </Sheet>
  );
}

export const prompt = (question: TextQuestion): Promise<string | null> =>
  ask<string>((say) => <Prompt {...question} say={say} />);
