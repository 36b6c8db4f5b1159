/** expo-sqlite's own file pool, which it does not export. metro.config.js gives it this name. */
declare module "expo-sqlite-pool" {
  type Operation = (...values: unknown[]) => number;

  export class AccessHandlePoolVFS {
    constructor(name: string, module: unknown);
    isReady(): Promise<boolean>;
    /** The files in use. */
    getSize(): number;
    getCapacity(): number;
    addCapacity(count: number): Promise<number>;
    jOpen(...values: unknown[]): number;
    jRead: Operation;
    jWrite(...values: unknown[]): number;
    jTruncate: Operation;
    jSync: Operation;
    jFileSize: Operation;
    jClose: Operation;
    jDelete: Operation;
  }
}
