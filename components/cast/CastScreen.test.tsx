import { expect, jest, test } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { askOnce } from "@/lib/cast/testing/memory-cast";
import { castStandIn } from "@/lib/cast/testing/stand-in";
import { renderApp } from "@/testing/render-app";

import { CastButton } from "./CastButton";
import { CastScreen } from "./CastScreen";

jest.setTimeout(60_000);

const press = (name) => act(async () => fireEvent.press(screen.getByRole("button", { name })));
const render = (cast) =>
  renderApp(
    <>
      <CastButton />
      <CastScreen onBack={() => {}} />
    </>,
    { cast },
  );

test("without Wi-Fi it says so, and Start is disabled", async () => {
  await render(Object.assign(castStandIn(), { address: null }));
  expect(screen.getByText("Connect to Wi-Fi to cast")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Start" })).toBeDisabled();
});

test("a running cast shows its link, its viewers and its risk", async () => {
  const phone = castStandIn();
  const { cast, device } = await render(phone);
  await press("Start");
  const path = `/?code=${cast.getState().code}`;
  expect(screen.getByTestId("cast-url")).toHaveTextContent(`http://192.168.1.5:8765${path}`);
  expect(screen.getByText(/not encrypted/)).toBeOnTheScreen();

  act(() => void askOnce(phone, 8765, "/state", { Cookie: askOnce(phone, 8765, path).cookie }));
  expect(screen.getByTestId("cast-viewers")).toHaveTextContent("1");
  expect(screen.getByText("Live · 1")).toBeOnTheScreen();

  await press("Copy link");
  expect(device.exchange.clipboard).toBe(`http://192.168.1.5:8765${path}`);
  await press("Stop");
  expect(screen.getByTestId("cast-status")).toHaveTextContent("Stopped");
  expect(screen.queryByTestId("cast-url")).toBeNull();
});

test("an error gives its cause", async () => {
  await render(Object.assign(castStandIn(), { taken: new Set([8765, 8766, 8767, 8768]) }));
  await press("Start");
  expect(screen.getByTestId("cast-status")).toHaveTextContent("Error");
  expect(screen.getByText(/Ports 8765 to 8768 are all in use/)).toBeOnTheScreen();
});
