import { randomUUID } from "node:crypto";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { downloads } from "@/lib/device/downloads";

/** As expo-print does, it leaves a file of a random name in its folder of the cache. */
export async function printPlainly({ html }) {
  const file = new File(Paths.cache, "Print", `${randomUUID()}.pdf`);
  file.create({ intermediates: true });
  file.write(html);
  return { uri: file.uri };
}

/** Gives the mocked modules the answers of a recent phone that has an app to share to. */
export function pretendPhone() {
  jest.clearAllMocks();
  printToFileAsync.mockImplementation(printPlainly);
  downloads?.canSave.mockReturnValue(true);
  downloads?.hasShareTarget.mockResolvedValue(true);
  downloads?.save.mockResolvedValue(true);
}
