/** By file extension. SVG is left out, as it can carry scripts. */
const signatures = {
  jpeg: /^\xFF\xD8\xFF/,
  png: /^\x89PNG\r\n/,
  webp: /^RIFF.{4}WEBP/s,
};

/** The bytes decide, whatever content type came with them. */
export function imageExtension(bytes: Buffer): string | undefined {
  const head = bytes.toString('latin1', 0, 12);
  return Object.entries(signatures).find(([, start]) => start.test(head))?.[0];
}

export function contentTypeOf(fileName: string): string {
  return `image/${fileName.split('.').at(-1)}`;
}
