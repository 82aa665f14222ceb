/**
 * A Babel plugin that turns `import { debounce } from 'lodash'` into an import of `lodash/debounce`.
 * Without it, react-native-zoomable-view adds all of Lodash to the bundle.
 */
module.exports = function babelLodashImports({ types }) {
  const importMethod = ({ imported, local }) =>
    types.importDeclaration(
      [types.importDefaultSpecifier(local)],
      types.stringLiteral(`lodash/${imported.name}`),
    );
  return {
    visitor: {
      ImportDeclaration(path) {
        const { source, specifiers } = path.node;
        const hasOnlyNamedImports = specifiers.every(({ type }) => type === 'ImportSpecifier');
        if (source.value === 'lodash' && hasOnlyNamedImports) {
          path.replaceWithMultiple(specifiers.map(importMethod));
        }
      },
    },
  };
};
