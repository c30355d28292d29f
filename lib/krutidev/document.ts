import { blockEnd } from "./cuts";
import { glyphsFor } from "./glyphs";
import { readKeys } from "./read-keys";
import type { Block, Conversion, ConvertOptions, LiveConverter, Stretch } from "./types";
import { spellingsFor, writeKeys } from "./write-keys";

function convertBlock(source: string, start: number, options: ConvertOptions) {
  const { direction, variant, keepEnglish = true, choices = [] } = options;
  const kept: Stretch[] = [];
  let shift = 0;
  const output = source.replace(/\S+/g, (word, at: number) => {
    const reading = direction === "k2u" ? readKeys(word, glyphsFor(variant)) : null;
    const choice = choices.find((it) => it.start <= start + at && start + at < it.end);
    const keep = reading
      ? (choice?.keep ?? (keepEnglish && reading.faults > 0 && word.length > 2))
      : /[a-z]/i.test(word);
    const text = keep ? word : (reading?.text ?? writeKeys(word, spellingsFor(variant)));
    const end = at + word.length;
    if (keep) kept.push({ start: at, end, outputStart: at + shift, outputEnd: end + shift });
    shift += text.length - word.length;
    return text;
  });
  return { inputLength: source.length, output, kept };
}

export function createLiveConverter(): LiveConverter {
  let text = "";
  let options: ConvertOptions = { direction: "k2u", variant: "010" };
  return {
    begin(nextText, nextOptions) {
      text = nextText;
      options = nextOptions;
    },
    step() {
      const blocks: Block[] = [];
      const kept: Stretch[] = [];
      let output = "";
      for (let start = 0; start < text.length;) {
        const end = blockEnd(text, start, options.direction);
        const block = convertBlock(text.slice(start, end), start, options);
        for (const it of block.kept) {
          kept.push({
            start: start + it.start,
            end: start + it.end,
            outputStart: output.length + it.outputStart,
            outputEnd: output.length + it.outputEnd,
          });
        }
        blocks.push({ id: blocks.length, ...block });
        output += block.output;
        start = end;
      }
      const undrawable = options.direction === "u2k" && kept.length > 0 ? ["A–Z"] : [];
      return { output, kept, undrawable, suspicion: null, blocks };
    },
  };
}

export function convert(text: string, options: ConvertOptions): Conversion {
  const converter = createLiveConverter();
  converter.begin(text, options);
  const { output, kept, undrawable, suspicion } = converter.step()!;
  return { output, kept, undrawable, suspicion };
}
