import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { makeJpeg, seededBytes } from "@photo-vault/test-kit";
import { pagesAsHtml } from "@photo-vault/vault";

import { addDocuments, downloadOf, dropFiles, makePdfFile } from "./harness/documents.ts";
import {
  confirmPin,
  enterPin,
  expect,
  findPlaintext,
  startDemo,
  test,
  unlock,
} from "./harness/index.ts";

const run = (command, ...args) => execFileSync(command, args, { encoding: "latin1" });

const centreOf = (canvas) =>
  canvas.width > 0 && [
    ...canvas.getContext("2d").getImageData(canvas.width / 2, canvas.height / 2, 1, 1).data,
  ];

/** Asks for a password: its /U entry is not that of the empty one. */
const protectedPdf = Buffer.from(`%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 99 99]>> endobj
4 0 obj <</Filter/Standard/V 1/R 2/P -4/O<${"ab".repeat(32)}>/U<${"cd".repeat(32)}>>> endobj
trailer <</Root 1 0 R/Encrypt 4 0 R/ID[<00><00>]>>
%%EOF`);

test("PDFs open in a folder, and other files say why they do not", async ({ device }) => {
  const lease = await makePdfFile("Lease.pdf", 100);
  const letter = { name: "Brief für März.pages", bytes: seededBytes(4000) };
  const open = (name) => device.id("file-row").filter({ hasText: name }).click();
  await startDemo(device);
  await device.id("tab-documents").click();
  await device.id("add").click();
  await device.id("new-folder").click();
  await device.id("prompt").fill("Home");
  await device.id("confirm").click();
  await device.id("folder-row").click();
  await addDocuments(device, [
    lease,
    letter,
    { name: "cut.pdf", bytes: lease.bytes.slice(0, 300) },
    { name: "bank.pdf", bytes: protectedPdf },
  ]);

  await open("Lease.pdf");
  await expect(device.text("Page 1 of 100")).toBeVisible();
  await expect
    .poll(() => device.id("pdf-page").first().evaluate(centreOf))
    .toEqual([255, 0, 0, 255]);
  await device.id("pdf-page").last().scrollIntoViewIfNeeded();
  await expect
    .poll(() => device.id("pdf-page").last().evaluate(centreOf))
    .toEqual([255, 0, 0, 255]);
  await expect(device.id("pdf-page").first()).toHaveAttribute("width", "0");
  await device.id("back").click();

  for (const [name, reason] of [
    ["cut.pdf", /is damaged/],
    ["bank.pdf", /^This PDF needs a password/],
  ]) {
    await open(name);
    await expect(device.text(reason)).toBeVisible();
    await device.id("back").click();
  }

  await open(letter.name);
  await device.id("open-elsewhere").click();
  const copy = await downloadOf(device, () => device.id("confirm").click());
  expect(copy.name).toBe(letter.name);
  expect(copy.bytes.equals(letter.bytes)).toBe(true);
  expect(findPlaintext(await device.stored(), [lease, letter])).toEqual([]);
});

test("the ID wallet and security album ask for the PIN each time, and show nothing outside", async ({
  device,
}) => {
  await startDemo(device);
  await device.id("tab-documents").click();
  await addDocuments(device, [{ name: "Licence.jpg", bytes: makeJpeg() }]);
  await device.id("file-row").click();
  await device.id("action-more").click();
  await device.id("action-protect").click();
  await device.button("ID wallet").click();
  await confirmPin(device);
  await expect(device.text("No documents yet")).toBeVisible();

  await device.id("open-idWallet").click();
  await enterPin(device, "1111");
  await expect(device.id("second-auth")).toContainText(/wrong/i);
  await expect(device.id("folder-screen")).toBeHidden();
  await confirmPin(device);
  await expect(device.id("file-row")).toContainText("Licence.jpg");

  await device.id("back").click();
  await expect(device.page.getByText("Licence")).toHaveCount(0);
  await device.id("open-idWallet").click();
  await expect(device.id("second-auth")).toBeVisible();
  await device.button("Close").click();

  await device.id("open-security").click();
  await confirmPin(device);
  await expect(device.id("security-album")).toBeVisible();
  await addDocuments(device, [{ name: "Us.jpg", bytes: makeJpeg() }]);
  await expect(device.id("item-tile")).toHaveCount(1);
  await device.id("back").click();
  await device.id("tab-vault").click();
  await expect(device.text("No albums yet")).toBeVisible();
});

test("files shared while locked export as an upright PDF with no location", async ({
  device,
  rig,
}) => {
  // Stored wide with its red half on the left, and marked to be turned: red is then on top.
  const path = join(rig.folder, "turned.jpg");
  run(
    "ffmpeg",
    "-v",
    "error",
    "-f",
    "lavfi",
    "-i",
    "color=blue:800x600,drawbox=w=400:c=red:t=fill",
    "-frames:v",
    "1",
    path,
  );
  run("exiftool", "-Orientation#=6", "-GPSLatitude=52.5", "-Model=Secret Camera", path);
  const photo = { name: "Urlaub 海.jpg", bytes: readFileSync(path) };
  await startDemo(device);
  await device.page.reload();
  await expect(device.id("lock-screen")).toBeVisible();

  await dropFiles(device, [{ name: "empty.jpg", bytes: new Uint8Array() }, photo]);
  await unlock(device);
  await expect(device.id("share-in-refused")).toContainText("empty.jpg");
  await expect(device.id("share-in-file")).toContainText(photo.name);
  expect(findPlaintext(await device.stored(), [photo])).toEqual([]);
  await device.id("share-in-album").click();
  await device.button("Imported").click();
  await expect(device.text(/The original stays where it was/)).toBeVisible();
  await device.id("import-done").click();

  await device.id("album-tile").click();
  await device.id("item-tile").click();
  await device.id("action-more").click();
  const pdf = await downloadOf(device, () => device.id("action-pdf").click());

  expect(run("pdfinfo", pdf.path)).toMatch(/Pages: +1\n.*595 x 842/s);
  expect(pdf.bytes.toString("latin1")).not.toMatch(/Exif|Secret Camera|Urlaub/);
  const pixels = execFileSync("pdftoppm", [
    "-scale-to-x",
    "10",
    "-scale-to-y",
    "10",
    pdf.path,
  ]).subarray(-300);
  const isRed = (x, y) => pixels[(y * 10 + x) * 3] > 200 && pixels[(y * 10 + x) * 3 + 2] < 60;
  expect([isRed(2, 2), isRed(7, 2), isRed(2, 7), isRed(7, 7)]).toEqual([true, true, false, false]);

  // Android prints through Chromium, so this shows that the phones' pages break where they should.
  const pictures = [photo.bytes, makeJpeg(), makeJpeg({ width: 24, height: 96 })];
  const html = pagesAsHtml(
    { width: 595, height: 842 },
    pictures.map((bytes) => Buffer.from(bytes).toString("base64")),
  );
  const printer = await device.page.context().newPage();
  await printer.setContent(html);
  writeFileSync(path, await printer.pdf({ format: "A4" }));
  expect(run("pdfinfo", path)).toMatch(/Pages: +3\n/);
});
