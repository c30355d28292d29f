import { router } from "expo-router";
import { useEffect } from "react";

import { useActions } from "@/components/hooks/stores";
import { ActionButton } from "@/components/ui/ActionButton";
import { useSay } from "@/components/ui/wording";

const openScan = () => router.navigate("/scan");

export function ScanButton() {
  const say = useSay();
  const { recover } = useActions("scan");

  // This is drawn at launch, and again when Android rebuilds the app behind the camera.
  useEffect(() => {
    void recover().then((found) => found && openScan());
  }, [recover]);

  return (
    <ActionButton
      label={say("scan.open")}
      icon="scan-outline"
      look="quiet"
      layout="tool"
      testID="scan-open"
      onPress={openScan}
    />
  );
}
