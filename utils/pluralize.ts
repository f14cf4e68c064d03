/** Returns "1 project" or "2 projects". `noun` must have a regular plural. */
export function pluralize(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
