import { jest } from "@jest/globals";
import { File, Paths } from "expo-file-system";
import { NativeModules } from "react-native";

// A picture here is a grid of letters in a file of expo-file-system's own in-memory mock. Each
// letter is a square of CELL pixels, and the recogniser reads the letters that it is given.
const CELL = 1_000;
let names = 0;

export function writePicture(folder, bitmap) {
  const file = new File(folder, `${++names}.jpg`);
  file.create({ intermediates: true });
  file.write(JSON.stringify(bitmap));
  return file.uri;
}

export const bitmapOf = (rows) => ({
  rows,
  width: rows[0].length * CELL,
  height: rows.length * CELL,
});

const readPicture = (uri) => JSON.parse(new File(uri).textSync());
const inCache = (name) => `${Paths.cache.uri}${name}`;

function clockwise({ rows, width, height }) {
  const column = (x) => rows.map((row) => row[x]).reverse();
  return { rows: [...rows[0]].map((_, x) => column(x).join("")), width: height, height: width };
}

/** What the user and the system do, and what the native modules hold. */
export const phone = { original: "", camera: "granted", pending: null, held: 0, recognize: null };

function pickerResult() {
  const uri = writePicture(inCache("ImagePicker"), readPicture(phone.original));
  return { canceled: false, assets: [{ uri, width: 0, height: 0 }] };
}

export const picker = {
  requestCameraPermissionsAsync: async () => ({ granted: phone.camera === "granted" }),
  launchCameraAsync: jest.fn(async () => pickerResult()),
  launchImageLibraryAsync: jest.fn(async () => pickerResult()),
  getPendingResultAsync: async () => (phone.pending ? pickerResult() : null),
};

function held(object) {
  phone.held++;
  return Object.assign(object, { release: () => void phone.held-- });
}

/** After the Kotlin and Swift sources: steps queue up, and loading applies the EXIF turn. */
export const manipulator = {
  manipulate(uri) {
    let task = Promise.resolve().then(() => {
      const stored = readPicture(uri);
      return stored.exifTurn ? clockwise(stored) : stored;
    });
    const queue = (change) => ((task = task.then(change)), context);
    const context = held({
      resize: (size) => queue((bitmap) => ({ ...bitmap, ...size })),
      rotate: (degrees) =>
        queue((bitmap) => Array.from({ length: degrees / 90 }).reduce(clockwise, bitmap)),
      crop: ({ originX: x, originY: y, width, height }) =>
        queue((bitmap) => {
          if (x + width > bitmap.width || y + height > bitmap.height) throw new Error("Outside");
          const cells = (from, length) => [from, from + length].map((at) => Math.round(at / CELL));
          const rows = bitmap.rows.slice(...cells(y, height));
          return { rows: rows.map((row) => row.slice(...cells(x, width))), width, height };
        }),
      async renderAsync() {
        const bitmap = await task;
        const saveAsync = async () => ({ uri: writePicture(inCache("ImageManipulator"), bitmap) });
        return held({ width: bitmap.width, height: bitmap.height, saveAsync });
      },
    });
    return context;
  },
};

export async function readLetters(uri, script) {
  const { rows } = readPicture(uri);
  return { text: script === "Devanagari" ? rows.join("\n") : "", blocks: [] };
}

/** Call before the adapter is loaded. */
export function installNativeModules() {
  globalThis.expo.modules.ExponentImagePicker = picker;
  globalThis.expo.modules.ExpoImageManipulator = manipulator;
  NativeModules.TextRecognition = { recognize: (...args) => phone.recognize(...args) };
}

/** A fresh phone whose gallery and camera both give `bitmap`. */
export function resetPhone(bitmap) {
  Paths.cache.list().forEach((entry) => entry.delete());
  const original = writePicture(Paths.document, bitmap);
  Object.assign(phone, { original, camera: "granted", pending: null, held: 0 });
  phone.recognize = readLetters;
}

export const cachedFiles = () =>
  Paths.cache.list().flatMap((entry) => (entry instanceof File ? [entry] : entry.list()));
