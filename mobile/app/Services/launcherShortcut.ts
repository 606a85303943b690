import { addListener, initial, setItems } from 'expo-quick-actions';

const ID = 'add';

let launchAction = initial;

/** Puts "+" in the launcher icon's menu. `onChosen` also runs if that is what opened the app. */
export function offerAddShortcut(title: string, onChosen: () => void): () => void {
  // "add" is a system icon on iOS, and the name of a bundled one on Android.
  void setItems([{ id: ID, title, icon: 'add' }]);
  if (launchAction?.id === ID) onChosen();
  launchAction = undefined;
  const subscription = addListener(({ id }) => id === ID && onChosen());
  return () => subscription.remove();
}
