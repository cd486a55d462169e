/// <reference types="react-native-progress" />

// The package declares types only for its barrel, which would also bundle its three circular indicators.
declare module 'react-native-progress/Bar' {
  export { Bar as default } from 'react-native-progress';
}
