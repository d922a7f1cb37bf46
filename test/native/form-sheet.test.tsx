import { expect, jest, test } from "@jest/globals";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { z } from "zod";
import { RejectionError } from "@/core/common/rejection";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { PortalHost } from "@/presentation/theme/components/portal";
import "@/helpers/i18n";

jest.useFakeTimers();

/** It stays mounted after `onClose`, as a sheet does until its parent renders. */
function EmptyFormSheet({ onSubmit }: { onSubmit: () => unknown }) {
  const form = useZodForm(z.object({}), {});
  return (
    <FormSheet form={form} title="Title" onSubmit={onSubmit} onClose={jest.fn()}>
      {null}
    </FormSheet>
  );
}

function renderFormSheet(onSubmit: () => unknown) {
  render(
    <QueryClientProvider client={new QueryClient()}>
      <SafeAreaInsetsContext value={{ top: 24, right: 0, bottom: 16, left: 0 }}>
        <PortalHost>
          <EmptyFormSheet onSubmit={onSubmit} />
        </PortalHost>
      </SafeAreaInsetsContext>
    </QueryClientProvider>,
  );
}

async function pressSave() {
  fireEvent.press(screen.getByText("Save"));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

test("a second press after a successful submission is ignored", async () => {
  const onSubmit = jest.fn();
  renderFormSheet(onSubmit);
  await pressSave();
  await pressSave();
  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test("a failed submission can be repeated", async () => {
  const onSubmit = jest.fn(() => Promise.reject(new RejectionError("common.offline")));
  renderFormSheet(onSubmit);
  await pressSave();
  await pressSave();
  expect(onSubmit).toHaveBeenCalledTimes(2);
});
