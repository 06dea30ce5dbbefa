import escapeHtml from "escape-html";

import { buildMailtoUrl } from "../../src/domain/messaging/recipients";
import type {
  ComposerResult,
  MessagingService,
} from "../../src/interfaces/services";

function showDraft(
  fields: Record<string, string | undefined>,
  linkLabel: string,
  url: string,
): Promise<ComposerResult> {
  const fieldMarkup = Object.entries(fields)
    .filter(([, value]) => value)
    .map(
      ([name, value]) =>
        `<dt>${name}</dt><dd data-field="${name}">${escapeHtml(value)}</dd>`,
    );

  const dialog = Object.assign(document.createElement("dialog"), {
    className: "message-draft",
    ariaLabel: "Message draft",
    innerHTML: `<h2>Message draft</h2>
      <dl>${fieldMarkup.join("")}</dl>
      <a href="${escapeHtml(url)}">${linkLabel}</a>
      <form method="dialog"><button>Close</button></form>`,
  });
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener("close", () => {
      dialog.remove();
      resolve("closed");
    });
  });
}

export const browserMessaging: MessagingService = {
  composeEmail: (draft) =>
    showDraft(
      {
        To: draft.to.join(", "),
        Bcc: draft.bcc.join(", "),
        Subject: draft.subject,
        Message: draft.body,
      },
      "Open in a mail app",
      buildMailtoUrl(draft),
    ),

  composeSms(phoneNumbers, body) {
    const dialStrings = phoneNumbers.map((phoneNumber) =>
      phoneNumber.replace(/[^\d+]/g, ""),
    );
    const url = `sms:${dialStrings.join(",")}?body=${encodeURIComponent(body)}`;
    return showDraft(
      { To: phoneNumbers.join(", "), Message: body },
      "Open in a messaging app",
      url,
    );
  },

  async openMailtoUrl(url) {
    location.assign(url);
    return "closed";
  },
};
