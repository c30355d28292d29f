import { previewSize, turnedSize, type Cut } from "@/lib/scan/crop";
import type { ScanDevice } from "@/lib/scan/device";
import { isLightOnDark } from "@/lib/scan/polarity";

import { picker } from "./picker";
import { readText, startReader, stopReader } from "./tesseract.web";

type Pen = OffscreenCanvasRenderingContext2D;

/** A browser's copies are blob addresses, and vanish with the page. */
const copies = new Set<string>();

function tracked(uri: string): string {
  copies.add(uri);
  return uri;
}

/** Decodes the picture upright: browsers apply the EXIF turn. */
async function withBitmap<Result>(uri: string, work: (bitmap: ImageBitmap) => Promise<Result>) {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  return work(bitmap).finally(() => bitmap.close());
}

/** One draw call. expo-image-manipulator's web half resizes in JavaScript and encodes PNGs. */
function drawn(bitmap: ImageBitmap, { pixels, size, degrees }: Cut): Pen {
  const { width, height } = turnedSize(size, degrees / 90);
  const pen = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
  if (!pen) throw new Error("The browser has no canvas");
  // A transparent background would turn black, like the text on it.
  pen.fillStyle = "white";
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = "high";
  pen.translate(width / 2, height / 2);
  pen.rotate((degrees * Math.PI) / 180);
  pen.translate(-size.width / 2, -size.height / 2);
  pen.drawImage(bitmap, pixels.x, pixels.y, pixels.w, pixels.h, 0, 0, size.width, size.height);
  pen.resetTransform();
  return pen;
}

/** Tesseract drops whole lines of light type on a dark ground, as in a dark-mode screenshot. */
function darkOnLight(pen: Pen): Pen {
  const { width, height } = pen.canvas;
  if (!isLightOnDark(pen.getImageData(0, 0, width, height).data)) return pen;
  pen.globalCompositeOperation = "difference";
  pen.fillRect(0, 0, width, height);
  return pen;
}

async function saved({ canvas }: Pen): Promise<string> {
  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.95 });
  return tracked(URL.createObjectURL(blob));
}

export const scanDevice: ScanDevice = {
  ...picker,

  open(uri) {
    // The recogniser loads while the user crops.
    startReader();
    return withBitmap(tracked(uri), async (bitmap) => {
      const { width, height } = bitmap;
      const pixels = { x: 0, y: 0, w: width, h: height };
      const previewUri = await saved(
        drawn(bitmap, { pixels, size: previewSize(bitmap), degrees: 0 }),
      );
      return { uri, previewUri, width, height };
    });
  },

  cut: (uri, cut) => withBitmap(uri, (bitmap) => saved(darkOnLight(drawn(bitmap, cut)))),

  recognize: async (uri) => ({ text: await readText(uri) }),

  deleteCopies(keep) {
    for (const uri of copies) {
      if (keep.includes(uri)) continue;
      URL.revokeObjectURL(uri);
      copies.delete(uri);
    }
    // The recogniser holds its last picture too.
    if (keep.length === 0) stopReader();
  },
};
