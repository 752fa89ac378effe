// Skia's own entry points bring React Native with them. These two parts do not, and have no types.
declare module "@shopify/react-native-skia/lib/module/skia/web" {
  export { JsiSkApi } from "@shopify/react-native-skia/lib/typescript/src/skia/web";
}

declare module "canvaskit-wasm/bin/full/canvaskit" {
  export { default } from "canvaskit-wasm";
}
