// Metro gathers the help folder with `require.context`, which Jest lacks.
jest.mock('@/features/help/model/contentFiles', () => {
  const { readdirSync, readFileSync } = require('node:fs');
  const path = require('node:path');

  const folder = path.join(__dirname, '../../help');
  const names = readdirSync(folder, { recursive: true }).map(
    (name) => `./${name.replaceAll(path.sep, '/')}`
  );
  function contentFiles(name) {
    const file = path.join(folder, name);
    return name.endsWith('.md') ? readFileSync(file, 'utf8') : require(file);
  }
  contentFiles.keys = () => names;
  return { contentFiles };
});
