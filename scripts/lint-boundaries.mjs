// An oxlint plugin that holds the layers of ARCHITECTURE.md apart.
import { dirname, relative, resolve } from "node:path";

const root = resolve(import.meta.dirname, "..");

const packagesBelow = {
  core: [],
  design: [],
  server: ["core"],
  vault: ["core"],
  studio: ["core", "vault"],
  chat: ["core", "vault"],
};

/** Folders of apps/mobile/src, with the folders that each may not reach up to. */
const foldersAbove = {
  features: ["shell"],
  session: ["shell", "features"],
  kit: ["shell", "features"],
  navigation: ["shell", "features"],
  device: ["shell", "features"],
};

const isTest = (file) => /\.(test|bench)\.tsx?$|\/(testing|doubles)\//.test(file);

function packageFault(owner, file, source) {
  const allowed = packagesBelow[owner];
  if (!allowed || isTest(file)) return null;
  const workspace = /^@photo-vault\/([^/]+)/.exec(source)?.[1];
  if (workspace && !allowed.includes(workspace)) return `${owner} may not import ${workspace}.`;
  if (/^(react|expo|@expo|@react-)/.test(source)) return `${owner} runs without React and Expo.`;
  if (source.startsWith("node:") && owner !== "server") return `${owner} also runs on phones.`;
  return null;
}

function appFault(file, source) {
  if (isTest(file)) return null;
  if (/^(node:|@photo-vault\/(server|test-kit))/.test(source)) return "The app cannot bundle this.";
  if (!source.startsWith(".")) return null;
  const [, , , folder, feature] = file.split("/");
  const [, , , toFolder, toFeature] = resolve("/", dirname(file), source).slice(1).split("/");
  if (foldersAbove[folder]?.includes(toFolder)) return `${folder} may not import ${toFolder}.`;
  if (folder === "features" && toFolder === "features" && feature !== toFeature) {
    return "Features meet through routes, the kit or the session, never by import.";
  }
  return null;
}

function faultOf(file, source) {
  if (file.startsWith("packages/")) return packageFault(file.split("/")[1], file, source);
  return file.startsWith("apps/mobile/src/") ? appFault(file, source) : null;
}

function create(context) {
  const file = relative(root, context.filename).replaceAll("\\", "/");
  const check = ({ source }) => {
    const message = typeof source?.value === "string" && faultOf(file, source.value);
    if (message) context.report({ node: source, message });
  };
  return {
    ImportDeclaration: check,
    ImportExpression: check,
    ExportAllDeclaration: check,
    ExportNamedDeclaration: check,
  };
}

export default { meta: { name: "boundaries" }, rules: { imports: { create } } };
