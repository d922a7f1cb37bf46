import { expect, jest, test } from "@jest/globals";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { Platform } from "react-native";
import { i18n } from "@/helpers/i18n";
import { DateField, TimeField } from "@/presentation/theme/components/date-time/date-time-fields";

/** Android opens a dialog, and iOS renders the picker inline. */
async function pickDate(date: Date) {
  const control = await screen.findByLabelText(/^Start/);
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  if (Platform.OS === "ios") return fireEvent(control, "valueChange", event, date);
  fireEvent.press(control);
  jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0].onValueChange!(event, date);
}

test("a picked date becomes a local date string", async () => {
  const onChange = jest.fn();
  render(<DateField label="Start" value="2027-01-08" onChange={onChange} />);
  await pickDate(new Date(2027, 1, 14, 23, 30));
  expect(onChange).toHaveBeenCalledWith("2027-02-14");
});

test("a picked time becomes minutes since midnight", async () => {
  const onChange = jest.fn();
  render(<TimeField label="Start" value={0} onChange={onChange} />);
  await pickDate(new Date(2020, 0, 15, 19, 30));
  expect(onChange).toHaveBeenCalledWith(19 * 60 + 30);
});

if (Platform.OS === "ios") {
  test("the iOS time picker has a 24-hour locale", () => {
    render(<TimeField label="Start" value={0} onChange={jest.fn()} />);
    expect(screen.getByLabelText(/^Start/).props.locale).toBe("en_GB");
  });

  test("the iOS date picker has the app's language", () => {
    render(
      <I18nextProvider i18n={i18n.cloneInstance({ lng: "hi" })}>
        <DateField label="Start" value="2027-01-08" onChange={jest.fn()} />
      </I18nextProvider>,
    );
    expect(screen.getByLabelText(/^Start/).props.locale).toBe("hi_IN");
  });
}
