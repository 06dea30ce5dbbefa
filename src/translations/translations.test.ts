import { createI18n, findSupportedLanguage } from "./createI18n";
import { de } from "./de";
import { en } from "./en";

function mapToPlaceholders(texts) {
  return JSON.parse(JSON.stringify(texts), (_key, value) =>
    typeof value === "string" ? (value.match(/{{.*?}}/g) ?? []).sort() : value,
  );
}

test("each German text has the placeholders of the English one", () => {
  expect(mapToPlaceholders(de)).toEqual(mapToPlaceholders(en));
});

test.each(["$t(common.save)", "{{amount}}", "<b>$&</b>"])(
  "the name %s is interpolated verbatim",
  (name) => {
    expect(
      createI18n("de").t("reminder.body", { name, amount: "$1" }),
    ).toContain(`Für ${name} sind noch $1 offen.`);
  },
);

test.each([
  [["de", "en"], "de"],
  [["fr", "de"], "de"],
  [["fr"], "en"],
])("the phone languages %j select %s", (languageCodes, expected) => {
  expect(findSupportedLanguage(languageCodes)).toBe(expected);
});
