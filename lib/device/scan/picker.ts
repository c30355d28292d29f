import * as ImagePicker from "expo-image-picker";

import type { ScanDevice } from "@/lib/scan/device";

/** At full quality and in its own format, the picture is copied without being decoded. */
const AS_IT_IS: ImagePicker.ImagePickerOptions = {
  mediaTypes: "images",
  quality: 1,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
};

/** Android 9 and older also ask for storage as the camera opens, and a refusal is this error. */
const REFUSED = "ERR_USER_REJECTED_PERMISSIONS";

const pictureIn = ({ assets }: ImagePicker.ImagePickerResult) => assets?.[0] ?? null;

async function photograph(): ReturnType<ScanDevice["pick"]> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return "denied";
  try {
    const options = { ...AS_IT_IS, cameraType: ImagePicker.CameraType.back };
    return pictureIn(await ImagePicker.launchCameraAsync(options)) ?? "cancelled";
  } catch (error) {
    if ((error as { code?: string }).code === REFUSED) return "denied";
    throw error;
  }
}

export const picker: Pick<ScanDevice, "pick" | "recoverPick"> = {
  async pick(source) {
    if (source === "camera") return photograph();
    // The system's photo picker needs no permission.
    return pictureIn(await ImagePicker.launchImageLibraryAsync(AS_IT_IS)) ?? "cancelled";
  },

  async recoverPick() {
    const pending = await ImagePicker.getPendingResultAsync();
    return pending && "assets" in pending ? pictureIn(pending) : null;
  },
};
