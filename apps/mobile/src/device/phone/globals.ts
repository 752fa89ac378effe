import { getRandomValues } from "expo-crypto";

// Hermes has no Web Crypto. HPKE and the curves need only its random numbers.
if (typeof globalThis.crypto === "undefined") {
  Object.assign(globalThis, { crypto: { getRandomValues } });
}
