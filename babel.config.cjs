// Only Jest reads this file. Metro applies the same preset with its own options.
module.exports = {
  presets: [
    [
      'babel-preset-expo',
      {
        // The profile that Metro selects for the phone. The default also transforms classes.
        unstable_transformProfile: 'hermes-stable',
        // Each test file has its own module registry, and opens only a few of the screens.
        lazyImports: (specifier) => specifier.includes('/screens/'),
      },
    ],
  ],
};
