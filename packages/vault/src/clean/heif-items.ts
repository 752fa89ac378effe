import { concatBytes } from "@photo-vault/core";

import { boxesIn, findBox, needBox } from "../media/boxes.ts";
import type { Box } from "../media/boxes.ts";
import { Reader } from "../media/reader.ts";

/** One of the things in a HEIC or AVIF file: a picture, a tile of one, a thumbnail, Exif or XMP. */
export interface HeifItem {
  id: number;
  type: string;
  hidden: boolean;
  data: Uint8Array;
  properties: (Box & { essential: boolean })[];
  references: { type: string; to: number[] }[];
}

function openFullBox(body: Uint8Array) {
  const reader = new Reader(body);
  return { version: reader.uint(1), flags: reader.uint(3), reader };
}

function readData(file: Uint8Array, meta: Uint8Array) {
  const { version, reader } = openFullBox(needBox(meta, "iloc"));
  const sizes = reader.uint(2);
  const field = (shift: number) => reader.uint((sizes >> shift) & 15);
  const idBytes = version < 2 ? 2 : 4;
  const entries = reader.list(reader.uint(idBytes), () => {
    const id = reader.uint(idBytes);
    const method = version > 0 ? reader.uint(2) & 15 : 0;
    const inThisFile = reader.uint(2) === 0;
    const base = field(4);
    const extents = reader.list(reader.uint(2), () => {
      if (version > 0) field(0);
      return { start: base + field(12), length: field(8) };
    });
    const store = inThisFile ? [file, findBox(meta, "idat")][method] : undefined;
    // Read on demand: an item that is dropped may well be broken.
    const read = () => {
      if (!store || extents.some(({ length }) => length === 0)) {
        throw new RangeError("A picture's data has no bounds in this file.");
      }
      const pieces = extents.map(({ start, length }) => new Reader(store, start).bytes(length));
      return pieces.length === 1 && pieces[0] ? pieces[0] : concatBytes(pieces);
    };
    return [id, read] as const;
  });
  return new Map(entries);
}

function readProperties(meta: Uint8Array) {
  const all = boxesIn(needBox(meta, "iprp", "ipco"));
  const lists = boxesIn(needBox(meta, "iprp")).filter(({ type }) => type === "ipma");
  const entries = lists.flatMap(({ body }) => {
    const { version, flags, reader } = openFullBox(body);
    const essentialBit = flags & 1 ? 0x8000 : 0x80;
    return reader.list(reader.uint(4), () => {
      const id = reader.uint(version < 1 ? 2 : 4);
      const properties = reader.list(reader.uint(1), () => {
        const link = reader.uint(flags & 1 ? 2 : 1);
        const box = all[(link % essentialBit) - 1];
        return box ? [{ ...box, essential: link >= essentialBit }] : [];
      });
      return [id, properties.flat()] as const;
    });
  });
  return new Map(entries);
}

function readReferences(meta: Uint8Array) {
  const list = findBox(meta, "iref");
  const idBytes = list?.[0] ? 4 : 2;
  return boxesIn(list?.subarray(4) ?? new Uint8Array()).map(({ type, body }) => {
    const reader = new Reader(body);
    const from = reader.uint(idBytes);
    return { type, from, to: reader.list(reader.uint(2), () => reader.uint(idBytes)) };
  });
}

export function readHeif(file: Uint8Array): { primary: number; items: Map<number, HeifItem> } {
  const meta = needBox(file, "meta").subarray(4);
  const [data, properties] = [readData(file, meta), readProperties(meta)];
  const references = readReferences(meta);
  const list = needBox(meta, "iinf");
  const items = boxesIn(list.subarray(list[0] ? 8 : 6)).map(({ body }): HeifItem => {
    const { version, flags, reader } = openFullBox(body);
    const id = reader.uint(version < 3 ? 2 : 4);
    reader.at += 2;
    return {
      id,
      type: reader.ascii(4),
      hidden: Boolean(flags & 1),
      get data() {
        return data.get(id)?.() ?? new Uint8Array();
      },
      properties: properties.get(id) ?? [],
      references: references.filter(({ from }) => from === id),
    };
  });
  const { version, reader } = openFullBox(needBox(meta, "pitm"));
  const primary = reader.uint(version < 1 ? 2 : 4);
  return { primary, items: new Map(items.map((item) => [item.id, item])) };
}
