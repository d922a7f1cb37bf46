import { expect, jest, test } from "@jest/globals";
import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import { range } from "es-toolkit";
import type { ReactElement } from "react";
import { AccessibilityInfo, BackHandler, DeviceEventEmitter, Text } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { OptionSheet } from "@/presentation/theme/components/option-sheet";
import { PortalHost } from "@/presentation/theme/components/portal";
import { Sheet, type SheetProps } from "@/presentation/theme/components/sheet/sheet";
import { TextField } from "@/presentation/theme/components/text-field";
import "@/helpers/i18n";

function renderInPortalHost(sheet: ReactElement) {
  render(
    <SafeAreaInsetsContext value={{ top: 24, right: 0, bottom: 16, left: 0 }}>
      <PortalHost>{sheet}</PortalHost>
    </SafeAreaInsetsContext>,
  );
}

function renderSheet(props: Partial<SheetProps> = {}) {
  renderInPortalHost(<Sheet title="Title" onClose={jest.fn()} {...props} />);
}

test("the Close button is outside the scrolling content", () => {
  renderSheet();
  expect(screen.getByLabelText("Close")).toBeTruthy();
  expect(within(screen.getByTestId("sheet-scroll-view")).queryByLabelText("Close")).toBeNull();
});

test("the content ends above the footer while the keyboard is visible", () => {
  renderSheet({ footer: <Text>Save</Text> });
  fireEvent(screen.getByText("Save"), "layout", { nativeEvent: { layout: { height: 90 } } });
  act(() => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { height: 300 } }));
  expect(screen.getByTestId("sheet-scroll-view").props.style).toEqual({ marginBottom: 90 });
});

test("the back button closes the sheet and does not navigate", () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  const onClose = jest.fn();
  renderSheet({ onClose });
  const handleBackPress = addEventListener.mock.lastCall![1] as () => boolean;
  expect(handleBackPress()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("a field's error is announced to the screen reader", () => {
  renderSheet({ children: <TextField label="Amount" error="Enter an amount" /> });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Enter an amount");
});

test("an option search matches a typographic apostrophe", () => {
  const labels = ["Chef's special", ...range(10).map((index) => `Dish ${index}`)];
  const options = labels.map((label) => ({ value: label, label }));
  renderInPortalHost(
    <OptionSheet title="Title" options={options} onSelect={jest.fn()} onClose={jest.fn()} />,
  );
  fireEvent.changeText(screen.getByLabelText("Search"), "chef’s");
  expect(screen.getByText("Chef's special")).toBeTruthy();
  expect(screen.queryByText("Dish 0")).toBeNull();
});
