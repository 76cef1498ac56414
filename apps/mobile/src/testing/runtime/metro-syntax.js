/** A Babel plugin for the two things that Metro understands and Jest doesn't: `import()` and `require.context`. */
module.exports = ({ template, types }) => ({
  visitor: {
    CallExpression(path) {
      const callee = path.get('callee');
      if (callee.isImport()) {
        path.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${path.node.arguments[0]}))`);
      } else if (callee.matchesPattern('require.context')) {
        callee.replaceWith(template.expression.ast`require('@/testing/runtime/require-context').lazyContext`);
        path.unshiftContainer('arguments', types.identifier('__dirname'));
      }
    },
  },
});
