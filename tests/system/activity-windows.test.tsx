import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { CallWindow, MainWindow } from "@/app/roots/activity-windows";
import { Overlay } from "@/components/ui/overlay";

function Windows({ hasCallWindow }) {
  return (
    <>
      <MainWindow>
        <Overlay label="Dialog" onBack={() => {}}>
          <Text>Delete Maya?</Text>
        </Overlay>
      </MainWindow>
      {hasCallWindow && <CallWindow />}
    </>
  );
}

test("a modal of the main root hides while the call activity exists", () => {
  render(<Windows hasCallWindow />);

  expect(screen.queryByText("Delete Maya?")).toBeNull();
});

test("the modal returns when the call activity closes", () => {
  render(<Windows hasCallWindow />);

  screen.rerender(<Windows hasCallWindow={false} />);

  expect(screen.getByText("Delete Maya?")).toBeOnTheScreen();
});
