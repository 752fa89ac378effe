/** On a phone, a screen further back in the stack keeps its size by itself. */
export function keepScreensMeasured(): void {}
