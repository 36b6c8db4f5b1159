export { Pressable as PlainPressable, Text as PlainText, ScrollView, View } from "react-native";
