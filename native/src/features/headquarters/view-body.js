import { ScrollView, View } from 'react-native';

/** The scrolling body of a view that is not one long list. */
export function ViewBody({ children }) {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
      <View className="gap-3 p-4 pb-8">{children}</View>
    </ScrollView>
  );
}
