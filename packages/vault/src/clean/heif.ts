import { concatBytes, fromText } from "@photo-vault/core";

import { makeBox, needBox } from "../media/boxes.ts";
import { asciiOf, Reader, uintBytes } from "../media/reader.ts";
import { readHeif } from "./heif-items.ts";
import type { HeifItem } from "./heif-items.ts";

const CODED = new Set(["hvc1", "av01"]);
const DERIVED = new Set(["grid", "iden", "iovl"]);
const PROPERTIES = new Set(
  "hvcC av1C ispe irot imir clap colr pixi pasp auxC clli mdcv a1op a1lx lsel".split(" "),
);
const BRANDS = new Set(["heic", "heix", "avif", "mif1", "miaf"]);
const ALPHA = /auxid:1\0|auxiliary:alpha\0/u;

const u16 = (value: number) => uintBytes(value, 2);
const u32 = (value: number) => uintBytes(value, 4);
const versioned = (version: number, flags = 0) => Uint8Array.of(version, 0, 0, flags);

/** The main picture, its tiles and its transparency. No thumbnail, depth map, Exif or XMP. */
function pictureItems(file: Uint8Array): HeifItem[] {
  const { primary, items } = readHeif(file);
  const ids = new Set([primary]);
  const kept: HeifItem[] = [];
  const alphas = [...items.values()].filter(({ properties }) =>
    properties.some(({ type, body }) => type === "auxC" && ALPHA.test(asciiOf(body))),
  );
  for (const id of ids) {
    const item = items.get(id);
    if (!item || !(CODED.has(item.type) || DERIVED.has(item.type))) {
      throw new RangeError("The picture is coded in an unknown way.");
    }
    if (item.properties.some(({ type, essential }) => essential && !PROPERTIES.has(type))) {
      throw new RangeError("The picture needs a property that is unknown.");
    }
    kept.push(item);
    for (const { type, to } of item.references) {
      if (type === "dimg") for (const tile of to) ids.add(tile);
    }
    for (const alpha of alphas) {
      if (alpha.references.some(({ to }) => to.includes(id))) ids.add(alpha.id);
    }
  }
  return kept;
}

function propertyBoxes(items: readonly HeifItem[]): Uint8Array {
  const shared: Uint8Array[] = [];
  const links = items.flatMap(({ properties }, at) => {
    const kept = properties.filter(({ type }) => PROPERTIES.has(type));
    const indexes = kept.map(({ whole, essential }) => {
      if (!shared.includes(whole)) shared.push(whole);
      return u16(shared.indexOf(whole) + 1 + (essential ? 0x8000 : 0));
    });
    return [u16(at + 1), Uint8Array.of(kept.length), ...indexes];
  });
  const associations = makeBox("ipma", versioned(0, 1), u32(items.length), concatBytes(links));
  return makeBox("iprp", makeBox("ipco", ...shared), associations);
}

/** Items are numbered anew from 1. As cameras do it, a grid's few bytes sit in the index itself. */
function metaBox(items: readonly HeifItem[], dataStart: number): Uint8Array {
  const numberOf = (id: number) => items.findIndex((item) => item.id === id) + 1;
  const next = { file: dataStart, index: 0 };
  const places = items.flatMap(({ type, data }, at) => {
    const store = DERIVED.has(type) ? "index" : "file";
    const extent = data.length > 0 ? [u16(1), u32(next[store]), u32(data.length)] : [u16(0)];
    next[store] += data.length;
    return [u16(at + 1), u16(store === "index" ? 1 : 0), u16(0), ...extent];
  });
  const kinds = items.map(({ type, hidden }, at) =>
    makeBox("infe", versioned(2, Number(hidden)), u16(at + 1), u16(0), fromText(`${type}\0`)),
  );
  const references = items.flatMap((item, at) =>
    item.references.flatMap(({ type, to }) => {
      const targets = to.map(numberOf).filter(Boolean).map(u16);
      const wanted = ["dimg", "auxl", "prem"].includes(type) && targets.length > 0;
      return wanted ? [makeBox(type, u16(at + 1), u16(targets.length), ...targets)] : [];
    }),
  );
  const inIndex = items.filter(({ type }) => DERIVED.has(type)).map(({ data }) => data);
  return makeBox(
    "meta",
    versioned(0),
    makeBox("hdlr", versioned(0), u32(0), fromText("pict"), new Uint8Array(13)),
    makeBox("pitm", versioned(0), u16(1)),
    makeBox("iloc", versioned(1), u16(0x4400), u16(items.length), concatBytes(places)),
    makeBox("iinf", versioned(0), u16(items.length), ...kinds),
    ...(references.length > 0 ? [makeBox("iref", versioned(0), ...references)] : []),
    propertyBoxes(items),
    ...(inIndex.length > 0 ? [makeBox("idat", ...inIndex)] : []),
  );
}

/** Writes a new HEIC or AVIF file around the same coded picture. Rotation is one of its properties. */
export function cleanHeif(file: Uint8Array): Uint8Array {
  const items = pictureItems(file);
  const reader = new Reader(needBox(file, "ftyp"));
  const named = reader.list(Math.floor(reader.left / 4), () => reader.ascii(4));
  const brands = [...new Set([...named.filter((brand) => BRANDS.has(brand)), "mif1"])];
  const type = makeBox("ftyp", fromText(`${brands[0]}\0\0\0\0${brands.join("")}`));
  const coded = items.filter((item) => CODED.has(item.type)).map(({ data }) => data);
  const dataStart = type.length + metaBox(items, 0).length + 8;
  return concatBytes([type, metaBox(items, dataStart), makeBox("mdat", ...coded)]);
}
