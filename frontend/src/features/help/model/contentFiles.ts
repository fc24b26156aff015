interface BundledFolder {
  (path: string): unknown;
  keys(): string[];
}

declare const require: {
  context(folder: string, deep: boolean, names: RegExp): BundledFolder;
};

/** The files of frontend/help, as `./en/use-help.md`. Each is evaluated when first read. */
export const contentFiles = require.context(
  '../../../../help',
  true,
  /\.(md|json)$/
);
