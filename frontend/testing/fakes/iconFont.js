// An icon is a letter of a font, which Testing Library would count into a control's name.
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => {
  const actual = jest.requireActual(
    '@expo/vector-icons/MaterialCommunityIcons'
  );
  const { jsx } = require('react/jsx-runtime');
  const { font, glyphMap } = actual.default;
  const Icon = (props) => jsx('Icon', props);
  return { __esModule: true, default: Object.assign(Icon, { font, glyphMap }) };
});
