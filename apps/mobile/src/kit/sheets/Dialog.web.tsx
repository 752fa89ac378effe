import { useEffect, useRef } from "react";
import type { KeyboardEvent, UIEvent } from "react";

import type { DialogProps } from "./Dialog";

/** A column like any view, so that a screen inside it fills it. */
const frame = {
  position: "absolute",
  inset: 0,
  display: "flex",
  flexDirection: "column",
  overflow: "clip",
  outline: "none",
} as const;

/** Focusing a field while the sheet still slides in makes a browser scroll the sheet's frame. */
function undoFocusScroll({ target }: UIEvent) {
  if (target instanceof Element && getComputedStyle(target).overflowY === "hidden")
    target.scrollTop = 0;
}

/** Holds the keyboard's focus inside a sheet, and gives it back on closing. */
export function Dialog({ label, onClose, children }: DialogProps) {
  const element = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const dialog = element.current;
    if (!dialog?.parentElement) return;
    const opener = document.activeElement;
    const behind = [...dialog.parentElement.children].filter(
      (other) => other !== dialog && !other.hasAttribute("inert"),
    );
    for (const other of behind) other.toggleAttribute("inert", true);
    (dialog.querySelector("input") ?? dialog).focus({ preventScroll: true });
    return () => {
      for (const other of behind) other.removeAttribute("inert");
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, []);

  // In the capture phase, since a text input keeps its keys to itself.
  const closeOnEscape = (event: KeyboardEvent) => {
    if (event.key !== "Escape") return;
    event.preventDefault();
    event.stopPropagation();
    onClose();
  };

  return (
    <div
      ref={element}
      role="dialog"
      aria-modal
      aria-label={label}
      tabIndex={-1}
      onScrollCapture={undoFocusScroll}
      onKeyDownCapture={closeOnEscape}
      style={frame}
    >
      {children}
    </div>
  );
}
