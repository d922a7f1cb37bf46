import { expect, test } from "@jest/globals";
import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { Dimensions } from "react-native";
import { TABLET_MIN_WIDTH } from "@/constants/theme";
import { createBusyRestaurant, navigateTo, renderApp } from "./render-app";

function setWindowWidth(width: number) {
  act(() => Dimensions.set({ window: { ...Dimensions.get("window"), width } }));
}

test("the Floor is visible after a rotation under a pushed screen", async () => {
  setWindowWidth(TABLET_MIN_WIDTH - 1);
  renderApp(createBusyRestaurant(), "waiter");
  await screen.findByTestId("table-1");
  await navigateTo("/tab/open-tab");

  setWindowWidth(TABLET_MIN_WIDTH);
  await act(async () => router.back());

  expect(screen.getByTestId("table-1")).toBeVisible();
});
