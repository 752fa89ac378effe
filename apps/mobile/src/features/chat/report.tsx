import { useRef, useState } from "react";

import type { Chat, Contact, Message } from "@photo-vault/chat";
import { limits, reportReasons } from "@photo-vault/core";
import type { ReportReason } from "@photo-vault/core";

import {
  ask,
  Button,
  ChoiceRow,
  errorText,
  Field,
  Rows,
  Sheet,
  showStatus,
  SwitchRow,
  useTranslation,
} from "../../kit";

interface ReportProps {
  chat: Chat;
  contact: Contact;
  message: Message | undefined;
  onClose: () => void;
}

function ReportSheet({ chat, contact, message, onClose }: ReportProps) {
  const { t } = useTranslation("chat");
  const [reason, setReason] = useState<ReportReason>("spam");
  const [attach, setAttach] = useState(false);
  const [error, setError] = useState<string>();
  const note = useRef("");

  async function send() {
    try {
      await chat.report(contact.id, { reason, note: note.current, message, attach });
    } catch (fault) {
      return setError(errorText(fault));
    }
    onClose();
    showStatus(t("report.sent"));
  }

  return (
    <Sheet sticky title={t("report.title", { name: contact.username })} onClose={onClose}>
      <Rows>
        {reportReasons.map((each) => (
          <ChoiceRow
            key={each}
            label={t(`report.reasons.${each}`)}
            selected={each === reason}
            onPress={() => setReason(each)}
          />
        ))}
      </Rows>
      <Field
        multiline
        testID="report-note"
        label={t("report.note")}
        hint={message ? undefined : t("report.noMessage")}
        error={error}
        maxLength={limits.reportNoteLength}
        onChangeText={(text) => (note.current = text)}
      />
      {message && !message.oneTime && (
        <Rows>
          <SwitchRow
            testID="report-attach"
            label={t("report.attach")}
            detail={t("report.attachNote")}
            on={attach}
            onChange={setAttach}
          />
        </Rows>
      )}
      <Button kind="primary" testID="confirm" label={t("report.send")} onPress={send} />
    </Sheet>
  );
}

export const report = (chat: Chat, contact: Contact, message?: Message) =>
  ask((close) => (
    <ReportSheet chat={chat} contact={contact} message={message} onClose={() => close(null)} />
  ));
