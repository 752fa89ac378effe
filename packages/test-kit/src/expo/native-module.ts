import { accessSync, writeFileSync } from "node:fs";
import { relative } from "node:path";
import { fileURLToPath } from "node:url";

import { bytesAt, nameAt, uriOf } from "./file-system.ts";
import { coded } from "./handset.ts";
import type { Handset } from "./handset.ts";

/** The app's own native module, as its Swift and Kotlin sources describe it. */
export function nativeModuleDouble(handset: Handset) {
  if (handset.nativeModule === "absent") return null;

  function call<Args extends unknown[], Result>(work: (...args: Args) => Result) {
    return async (...args: Args) => {
      if (handset.nativeModule === "failing") throw coded("ERR_UNEXPECTED", "The module failed");
      return work(...args);
    };
  }
  const note = (paths: Set<string>, uri: string) => {
    accessSync(fileURLToPath(uri));
    paths.add(relative(handset.root, fileURLToPath(uri)));
  };

  const both = {
    flush: call((uris: string[]) => uris.forEach((uri) => note(handset.flushed, uri))),
  };
  if (!handset.ios) return { ...both, hideFromRecents: call(() => {}) };
  return {
    ...both,
    temporaryFolder: () => uriOf(handset.path("tmp")),
    excludeFromBackup: call((uri: string) => note(handset.notBackedUp, uri)),

    listResources: call((localId: string) => {
      const asset = handset.visible(`ph://${localId}`);
      if (!asset) return null;
      const resources = asset.resources.map(({ type, name }, at) => ({
        type,
        name,
        ordinal: asset.resources.slice(0, at).filter((other) => other.type === type).length,
      }));
      return { resources, live: asset.live ?? false, burst: asset.burst ?? false, modified: 0 };
    }),

    exportResource: call((localId: string, type: number, ordinal: number, toUri: string) => {
      const asset = handset.visible(`ph://${localId}`);
      const resource = asset?.resources.filter((each) => each.type === type)[ordinal];
      if (!asset || !resource) throw coded("ERR_ASSET_NOT_FOUND", "No such asset");
      if (asset.inCloud && !handset.online) {
        throw coded("ERR_PHOTO_KIT", "NSURLErrorDomain error -1009");
      }
      if (handset.diskFull) throw coded("ERR_PHOTO_KIT", "PHPhotosErrorDomain error 3305");
      writeFileSync(fileURLToPath(toUri), resource.bytes, { flag: "wx" });
    }),

    saveLivePhoto: call((still: string, clip: string) => {
      const resource = (type: number, uri: string) => ({
        type,
        name: nameAt(uri),
        bytes: bytesAt(handset, uri),
      });
      handset.addAsset([resource(1, still), resource(9, clip)], { live: true });
    }),
  };
}
