import { screen } from "@testing-library/react-native";
import { cssToReactNativeRuntime } from "react-native-css-interop/css-to-rn";

import { PALETTES } from "../../src/theme/tokens";
import { buildSession } from "../builders";
import {
  launchApp,
  launchSeededApp,
  PHONE_CSS,
  pickDateTime,
  pressButton,
  pressControl,
  typeText,
} from "./appSupport";

test("a student, a copied week, attendance and a payment survive a restart", async () => {
  await launchApp();
  await pressButton("Add student");
  typeText("First name", "Noor");
  typeText("Default rate", "60");
  await pressControl("radio", "Per hour");
  await pressButton("Save");
  await pressButton("Back");

  await pressControl("tab", "Attendance");
  await pressButton("Add session");
  await pickDateTime("Start time", "2027-03-10T09:00");
  typeText("Duration", "90");
  await pressButton("Save");
  await pressButton("Copy this week…");
  typeText("Number of weeks", "3");
  await pressButton("Copy");
  expect(screen.getByText("3 created, 0 skipped")).toBeOnTheScreen();
  await pressControl("radio", "Day");
  await pressControl("radio", "Attended");

  await pressControl("tab", "Payments");
  await pressButton("Add payment");
  typeText("Amount", "50");
  await pressButton("Save");

  screen.unmount();
  await launchApp();
  expect(
    screen.getByRole("button", {
      name: "Noor, $60.00 per hour, Next: Wed, Mar 17, 9:00 AM, $40.00 due",
    }),
  ).toBeOnTheScreen();
  await pressControl("tab", "Earnings");
  expect(screen.getByLabelText("Received")).toHaveTextContent("Received$50.00");
  expect(screen.getByLabelText("Billed")).toHaveTextContent("Billed$90.00");
});

test.each([
  ["Students", [/^Noor/, "Statement"], "Opening balance"],
  ["Students", [/^Noor/, "Charge or discount"], "Extra charge"],
  ["Students", ["1 to mark"], "Mark all attended"],
  ["Students", [/^Inactive students/], "No inactive students"],
  ["Attendance", ["Calendar range"], "Monday"],
  ["Attendance", ["Time off"], "Cancel 0 sessions"],
  ["More", [/^Export spreadsheet/], "1 session"],
  ["More", ["Safety copies"], "No safety copies yet"],
  ["More", [/^Settings/, /^Currency/], "AED"],
  ["More", ["Take the tour"], "Plan one week"],
  ["More", ["Privacy"], "Everything is on this phone"],
  ["More", ["Licences"], "@babel/runtime"],
])("%s, then %p, shows %j", async (tabName, buttonNames, expectedText) => {
  await launchSeededApp({ sessions: [buildSession()] });
  await pressControl("tab", tabName);
  for (const name of buttonNames) await pressButton(name);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("a stored theme resolves colour classes after a restart", async () => {
  await launchApp();
  await pressControl("tab", "More");
  await pressButton(/^Settings/);
  await pressControl("radio", "Dark");
  screen.unmount();
  await launchApp();
  expect(screen.getByTestId("screen")).toHaveStyle({
    backgroundColor: PALETTES.dark.page,
  });
  expect(screen.getByText("No students yet")).toHaveStyle({
    color: PALETTES.dark.ink,
    fontSize: 18,
  });
});

test("each utility class compiles to a native style", () => {
  const { rules } = cssToReactNativeRuntime(PHONE_CSS, {
    ignorePropertyWarningRegex: ["^--tw-", "^-moz-"],
  });
  const unsupportedClasses = Object.keys(rules).filter(
    (name) => rules[name].warnings?.length,
  );
  // Tailwind also generates classes for plain words in the source, such as "table".
  expect(unsupportedClasses.filter((name) => name.includes("-"))).toEqual([]);
});
