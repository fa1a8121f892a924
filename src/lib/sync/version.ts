import * as z from "zod/mini";

export const versionSchema = z.object({
  deviceId: z.string(),
  vector: z.record(z.string(), z.int()),
});

/** `deviceId` made the latest edit. `vector` holds the count of each device's latest edit. */
export type Version = z.infer<typeof versionSchema>;

/** Returns whether both versions name the same edit, whatever else their vectors have merged. */
export function isSameEdit(first: Version, second: Version): boolean {
  const { deviceId } = first;
  return deviceId === second.deviceId && first.vector[deviceId] === second.vector[deviceId];
}
