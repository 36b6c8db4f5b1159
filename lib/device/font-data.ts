import { Asset } from "expo-asset";
import { File } from "expo-file-system";

export async function fontDataUri(file: number): Promise<string> {
  // In a built app this only copies the font out of the package.
  const { localUri, uri, type } = await Asset.fromModule(file).downloadAsync();
  return `data:font/${type};base64,${await new File(localUri ?? uri).base64()}`;
}
