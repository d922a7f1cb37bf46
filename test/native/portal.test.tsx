import { expect, test } from "@jest/globals";
import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { Portal, PortalHost } from "@/presentation/theme/components/portal";

function ScreenWithModals({ titles }: { titles: string[] }) {
  return (
    <PortalHost>
      <Text>Screen</Text>
      {titles.map((title) => (
        <Portal key={title}>
          <Text>{title}</Text>
        </Portal>
      ))}
    </PortalHost>
  );
}

/** The queries skip elements that are hidden from a screen reader. */
function listAccessibleTexts() {
  return screen.getAllByText(/./).map(({ props }) => props.children);
}

test("a screen reader reaches only the top modal", () => {
  render(<ScreenWithModals titles={["Payment", "Discard"]} />);
  expect(listAccessibleTexts()).toEqual(["Discard"]);
});

test("a screen reader reaches the screen again after its modal closes", () => {
  render(<ScreenWithModals titles={["Payment"]} />);
  screen.rerender(<ScreenWithModals titles={[]} />);
  expect(listAccessibleTexts()).toEqual(["Screen"]);
});
