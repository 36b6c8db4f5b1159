export { Pressable as PlainPressable, Text as PlainText } from "react-native";
