import { expect, test } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "@/testing/render-app";

import { ConvertScreen } from "./ConvertScreen";

const box = () => screen.getByTestId("convert-input");
const shown = () => screen.getByTestId("convert-output");

test("typing replaces the hint with Hindi", async () => {
  await renderApp(<ConvertScreen />);
  expect(shown()).toHaveTextContent("Paste or type text to convert");
  fireEvent.changeText(box(), "ueLrs");
  expect(shown()).toHaveTextContent("नमस्ते");
});

test("the keyboard may not improve KrutiDev, but may compose Hindi", async () => {
  await renderApp(<ConvertScreen />);
  expect(box().props).toMatchObject({
    autoCapitalize: "none",
    autoCorrect: false,
    smartInsertDelete: false,
    keyboardType: "ascii-capable",
  });
  fireEvent.press(screen.getByText("Unicode→KrutiDev"));
  expect(box().props.autoCorrect).toBeUndefined();
  expect(box().props.keyboardType).toBeUndefined();
});

test("on iOS the variant changes at Done, not while the wheel turns", async () => {
  const { converter } = await renderApp(<ConvertScreen />);
  fireEvent.press(screen.getByTestId("convert-variant"));
  const wheel = screen.UNSAFE_getByProps({ mode: "dropdown", selectedValue: "010" });
  act(() => wheel.props.onValueChange("020", 4));
  expect(converter.getState().draft.variant).toBe("010");
  fireEvent.press(screen.getByRole("button", { name: "Done" }));
  expect(converter.getState().draft.variant).toBe("020");
});
