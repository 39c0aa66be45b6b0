module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { cwd: 'packagejson', alias: { '@': './src' } }],
    // Metro cannot bundle zod without this transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be the last entry.
    'react-native-worklets/plugin',
  ],
}
