/** Reads big-endian fields in order. Throws a RangeError where the bytes end too soon. */
export class Reader {
  readonly #bytes: Uint8Array;
  at: number;

  constructor(bytes: Uint8Array, at = 0) {
    this.#bytes = bytes;
    this.at = at;
  }

  get left(): number {
    return this.#bytes.length - this.at;
  }

  /** A view, not a copy. */
  bytes(length: number): Uint8Array {
    if (length < 0 || length > this.left) throw new RangeError("The file ends too soon.");
    return this.#bytes.subarray(this.at, (this.at += length));
  }

  uint(length: number): number {
    return this.bytes(length).reduce((value, byte) => value * 256 + byte, 0);
  }

  uintLittle(length: number): number {
    return this.bytes(length).reduceRight((value, byte) => value * 256 + byte, 0);
  }

  ascii(length: number): string {
    return asciiOf(this.bytes(length));
  }

  list<Value>(count: number, read: () => Value): Value[] {
    if (count > this.left) throw new RangeError("A list is longer than its file.");
    return Array.from({ length: count }, read);
  }
}

export function asciiOf(bytes: Uint8Array): string {
  return bytes.reduce((text, byte) => text + String.fromCharCode(byte), "");
}

export function uintBytes(value: number, length: number): Uint8Array {
  return Uint8Array.from({ length }, (_, at) => Math.floor(value / 256 ** (length - 1 - at)) % 256);
}
