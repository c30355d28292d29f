import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { useSelected, useStores } from "@/components/hooks/stores";
import { Icon } from "@/components/ui/Icon";
import { Typography } from "@/components/ui/Typography";
import { phraseIn } from "@/lib/wording";

const VISIBLE_MS = { done: 1_800, warning: 6_000 };

function ToastCard({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  if (!isVisible) return null;
  const warning = type === "warning";
  return (
    <View
      role="alert"
      className="mx-4 max-w-[420px] flex-row items-center gap-2 rounded-xl border border-outline bg-card px-4 py-2.5"
      style={{ boxShadow: "0 4px 16px rgba(0, 0, 0, 0.2)" }}
    >
      <Icon
        name={warning ? "alert-circle" : "checkmark-circle"}
        tone={warning ? "danger" : "accent"}
      />
      <Typography size="small" className="shrink">
        {text1}
      </Typography>
    </View>
  );
}

const CARDS: ToastConfig = { done: ToastCard, warning: ToastCard };

/** Shows notices at the top, where neither the keyboard nor a sheet covers them. */
export function Toasts() {
  const { language } = useStores();
  const notice = useSelected("notices", (state) => state.latest);

  useEffect(() => {
    if (!notice) return;
    const text1 = phraseIn(language(), notice.key, notice.values);
    Toast.show({ type: notice.tone, text1, visibilityTime: VISIBLE_MS[notice.tone] });
    AccessibilityInfo.announceForAccessibility(text1);
  }, [notice, language]);

  return <Toast config={CARDS} topOffset={useSafeAreaInsets().top + 6} />;
}
