import { useEffect, useState } from "react";
import { Keyboard, Platform, useWindowDimensions } from "react-native";

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= 768;
}

const KEYBOARD_EVENTS =
  Platform.OS === "ios"
    ? ({ show: "keyboardWillShow", hide: "keyboardWillHide" } as const)
    : ({ show: "keyboardDidShow", hide: "keyboardDidHide" } as const);

/** Always false on the web, where a keyboard only makes the window shorter. */
export function useKeyboardOpen(): boolean {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(KEYBOARD_EVENTS.show, () => setOpen(true)),
      Keyboard.addListener(KEYBOARD_EVENTS.hide, () => setOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return open;
}
