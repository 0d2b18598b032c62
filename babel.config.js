/** Writes each `process.env.JSM_*` build setting into the phone bundles. */
function inlineBuildSettings({ types }) {
  return {
    visitor: {
      MemberExpression(path) {
        const { name } = path.node.property;
        if (
          name?.startsWith('JSM_') &&
          path.get('object').matchesPattern('process.env')
        ) {
          path.replaceWith(types.valueToNode(process.env[name] || undefined));
        }
      },
    },
  };
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The worklets plugin must come last.
  plugins: [inlineBuildSettings, 'react-native-worklets/plugin'],
  // Jest cannot run the screens' lazy imports as they are.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
