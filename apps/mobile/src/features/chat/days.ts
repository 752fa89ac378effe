export const isSameDay = (a: number, b: number) =>
  new Date(a).toDateString() === new Date(b).toDateString();
