const { cssInterop, StyleSheet } = require('nativewind');
const { Pressable, ScrollView, Text, TextInput, View } = require('react-native');

StyleSheet.registerCompiled(JSON.parse(process.env.NATIVE_STYLESHEET));

// NativeWind registers the core components itself, except when NODE_ENV is "test".
for (const component of [Pressable, Text, TextInput, View]) {
  cssInterop(component, { className: 'style' });
}
cssInterop(ScrollView, { className: 'style', contentContainerClassName: 'contentContainerStyle' });
