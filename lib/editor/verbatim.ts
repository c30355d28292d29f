import {
  safeCut,
  type Block,
  type Direction,
  type LiveConversion,
  type Stretch,
} from "@/lib/krutidev";

import { opposite } from "./draft";

/** A conversion read backwards: its input is now the output, to the letter. */
export function mirrored(conversion: LiveConversion, input: string): LiveConversion {
  const flip = ({ start, end, outputStart, outputEnd }: Stretch): Stretch => ({
    start: outputStart,
    end: outputEnd,
    outputStart: start,
    outputEnd: end,
  });
  let offset = 0;
  const blocks = conversion.blocks.map(({ id, inputLength, output, kept }) => ({
    id,
    inputLength: output.length,
    output: input.slice(offset, (offset += inputLength)),
    kept: kept.map(flip),
  }));
  return {
    output: input,
    blocks,
    kept: conversion.kept.map(flip),
    undrawable: [],
    suspicion: null,
  };
}

const BLOCK_LENGTH = 1_500;

/** Presents a stored output that today's conversion of its input would not give. */
export function verbatim(output: string, direction: Direction): LiveConversion {
  const blocks: Block[] = [];
  for (let rest = output; rest !== "";) {
    const lineEnd = rest.length > BLOCK_LENGTH ? rest.lastIndexOf("\n", BLOCK_LENGTH) + 1 : 0;
    const cut = lineEnd || safeCut(rest, BLOCK_LENGTH, opposite(direction)) || BLOCK_LENGTH;
    blocks.push({ id: blocks.length, inputLength: 0, output: rest.slice(0, cut), kept: [] });
    rest = rest.slice(cut);
  }
  return { output, blocks, kept: [], undrawable: [], suspicion: null };
}
