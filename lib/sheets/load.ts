import * as engine from "./engine";

/** A phone has one bundle, whose modules run when they are first used. */
export async function loadSheets(): Promise<typeof engine> {
  return engine;
}
