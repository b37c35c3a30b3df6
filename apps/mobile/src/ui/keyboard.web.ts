// A browser makes room for its keyboard by itself, so the plain parts do, at a fraction of the cost.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardAwareScrollView, View as KeyboardStickyView } from 'react-native';
