/** Closes every stacked screen and shows the tab `name`. */
export function openTab(navigation, name, params) {
  navigation.navigate('Tabs', { screen: name, params }, { pop: true });
}
