// What NativeWind gets in place of `react-native` on the web (see metro.config.js). It asks for the whole package, which
// would put every list and animation into the first page. To use `className` on another component, move it up here.
export {
  ActivityIndicator,
  Appearance,
  AppState,
  Image,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  TextInput,
  View,
} from 'react-native';

const Unused = () => null;

export {
  Unused as FlatList,
  Unused as ImageBackground,
  Unused as StatusBar,
  Unused as Switch,
  Unused as TouchableHighlight,
  Unused as TouchableOpacity,
  Unused as TouchableWithoutFeedback,
  Unused as VirtualizedList,
};
