import { clsx, type ClassValue } from "clsx";
import { twMerge } from "tailwind-merge";

/** Joins class names; where two set the same thing, the later wins. */
export function classes(...names: ClassValue[]): string {
  return twMerge(clsx(names));
}
