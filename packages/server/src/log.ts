/** Names a fault and where it arose. Its message can quote a request or a row, so it stays out. */
export function logFault(error: unknown): void {
  if (!(error instanceof Error)) return console.error("Fault");
  const { code = "", syscall = "" } = error as NodeJS.ErrnoException;
  const frames = (error.stack ?? "").replace(error.message, "").split("\n").slice(1);
  const heading = `${new Date().toISOString()} ${error.name} ${code} ${syscall}`.trim();
  console.error([heading, ...frames].join("\n"));
}
