declare module '*.png' {
  /** Metro's id of the asset. */
  const assetId: number;
  export default assetId;
}

// The package types only its index, which would also bundle the indicators that are not used.
declare module 'react-native-progress/Bar' {
  // eslint-disable-next-line no-restricted-imports -- A declaration file is not bundled.
  export { Bar as default } from 'react-native-progress';
}
