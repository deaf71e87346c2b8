import { withAndroidStyles, type ConfigPlugin } from 'expo/config-plugins';

/** Keeps Android's own dialogs and text fields light, and in the app's colour, on a phone in dark mode. */
const withLightTheme: ConfigPlugin = (config) =>
  withAndroidStyles(config, (styles) => {
    const theme = styles.modResults.resources.style?.find((style) => style.$.name === 'AppTheme');
    if (!theme) throw new Error('The Android project has no AppTheme.');

    const items = [
      { $: { name: 'android:forceDarkAllowed' }, _: 'false' },
      { $: { name: 'colorAccent' }, _: '@color/colorPrimary' },
    ];
    const names = items.map((item) => item.$.name);
    theme.$.parent = 'Theme.AppCompat.Light.NoActionBar';
    theme.item = [...theme.item.filter((item) => !names.includes(item.$.name)), ...items];
    return styles;
  });

export default withLightTheme;
